import type { ReactElement } from 'react';

import { StepContent } from '@/components/layout/StepContent';
import { PrivacyNote } from '@/components/onboarding/PrivacyNote';
import { ReminderPreview } from '@/components/onboarding/ReminderPreview';
import type { StepProps } from '@/components/onboarding/stepProps';
import { MorningReminderRow } from '@/components/reminders/MorningReminderRow';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useAppStore } from '@/providers/StoreProvider';

export function ReminderStep({ isReplay, onContinue }: StepProps): ReactElement {
  const { state, actions } = useAppStore();
  const isReminderOn = useAppState(({ document }) => document.reminders.morningOn);

  async function enableReminderAndFinish(): Promise<void> {
    const result = await actions.enableReminder('morning');
    // After a denial the step stays, so that the user reads why no reminder will arrive.
    if (result.ok && state.getState().notificationPermission === 'granted') await onContinue();
  }

  const footer =
    isReminderOn || isReplay ? (
      <Button label={translate('onboarding.reminder.finish')} onPress={onContinue} />
    ) : (
      <>
        <Button label={translate('onboarding.reminder.enable')} onPress={enableReminderAndFinish} />
        <Button
          variant="ghost"
          label={translate('onboarding.reminder.decline')}
          onPress={onContinue}
        />
      </>
    );

  return (
    <StepContent
      title={translate('onboarding.reminder.title')}
      subtitle={translate('onboarding.reminder.subtitle')}
      footer={footer}
    >
      <PermissionNotice />
      <Card>
        <MorningReminderRow />
      </Card>
      <ReminderPreview />
      <PrivacyNote text={translate('onboarding.reminder.privacy')} />
    </StepContent>
  );
}

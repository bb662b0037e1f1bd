import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { isAnyReminderOn } from '@/domain/reminder';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** Renders only while a reminder is on and the system would not deliver it. */
export function PermissionNotice(): ReactElement | null {
  const { openNotificationSettings, requestReminderPermission } = useActions();
  const permission = useAppState((state) => state.notificationPermission);
  const isReminderOn = useAppState((state) => isAnyReminderOn(state.document.reminders));
  // Android stays 'undetermined' after a first refusal, because it allows a second prompt.
  const canPrompt = permission === 'undetermined';
  const isVisible = isReminderOn && (permission === 'denied' || canPrompt);
  const message = translate('reminders.permission.message');
  useAnnouncement(isVisible ? message : undefined);

  if (!isVisible) return null;
  return (
    <Notice icon="notificationOff" tone="warning" message={message}>
      <View className="-mb-2 flex-row flex-wrap gap-x-5">
        {canPrompt && (
          <PillButton
            isPlain
            tone="warning"
            icon="notification"
            label={translate('reminders.permission.allow')}
            onPress={requestReminderPermission}
          />
        )}
        <PillButton
          isPlain
          tone="warning"
          icon="settings"
          label={translate('reminders.permission.openSettings')}
          onPress={openNotificationSettings}
        />
      </View>
    </Notice>
  );
}

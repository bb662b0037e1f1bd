import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useImportBackup } from '@/components/backup/useImportBackup';
import { StepContent } from '@/components/layout/StepContent';
import { PrivacyNote } from '@/components/onboarding/PrivacyNote';
import type { StepProps } from '@/components/onboarding/stepProps';
import { AccentTile } from '@/components/ui/AccentTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { GradientCard } from '@/components/ui/GradientCard';
import { ListRow } from '@/components/ui/ListRow';
import { StoneMark } from '@/components/ui/StoneMark';
import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n/translate';

const METHOD_PARTS = [
  { key: 'purpose', icon: 'purpose', accent: 'blue' },
  { key: 'roles', icon: 'roles', accent: 'pink' },
  { key: 'completions', icon: 'checkCircleOutline', accent: 'green' },
] as const;

export function IntroductionStep({ isReplay, onContinue }: StepProps): ReactElement {
  const importBackup = useImportBackup();
  return (
    <StepContent
      footer={
        <>
          <Button label={translate('onboarding.introduction.start')} onPress={onContinue} />
          {!isReplay && (
            <Button
              variant="ghost"
              label={translate('onboarding.introduction.restore')}
              onPress={importBackup}
            />
          )}
        </>
      }
    >
      <View className="grow justify-center gap-3">
        <View className="mb-3 items-center">
          <GradientCard className="p-2">
            <StoneMark size={92} palette="onGradient" />
          </GradientCard>
          <Text role="heading" variant="display" className="mt-5 max-w-72 text-center">
            {translate('onboarding.introduction.title')}
          </Text>
          <Text color="muted" className="mt-2 max-w-72 text-center">
            {translate('onboarding.introduction.subtitle')}
          </Text>
        </View>
        <Card>
          <DividedList>
            {METHOD_PARTS.map(({ key, icon, accent }) => (
              <ListRow
                key={key}
                leading={<AccentTile icon={icon} accent={accent} />}
                title={translate(`onboarding.introduction.${key}.title`)}
                subtitle={translate(`onboarding.introduction.${key}.detail`)}
              />
            ))}
          </DividedList>
        </Card>
        <PrivacyNote text={translate('onboarding.introduction.privacy')} />
      </View>
    </StepContent>
  );
}

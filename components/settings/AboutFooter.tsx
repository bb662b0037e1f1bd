import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoneMark } from '@/components/ui/StoneMark';
import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

export function AboutFooter(): ReactElement {
  const { system } = useServices();
  return (
    <View className="items-center gap-1 px-4 pt-3">
      <StoneMark size={36} />
      <Text variant="caption" font="semibold">
        {translate('settings.version', { version: system.appVersion })}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {translate('settings.privacy')}
      </Text>
    </View>
  );
}

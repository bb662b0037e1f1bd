import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/layout/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n/translate';

interface ScreenHeaderProps {
  title?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

/** The bar of a pushed screen: back button, centered title and actions. */
export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <IconButton icon="back" label={translate('common.back')} onPress={navigateBack} />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-touch flex-row gap-2">{actions}</View>
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row a button with a chevron, so `trailing` must not be interactive. */
  onPress?: () => unknown;
  testID?: string;
}

const ROW_CLASS = 'flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable testID={testID} className={ROW_CLASS} onPress={onPress}>
      {content}
      <Icon name="chevronRight" />
    </Touchable>
  ) : (
    <View testID={testID} className={ROW_CLASS}>
      {content}
    </View>
  );
}

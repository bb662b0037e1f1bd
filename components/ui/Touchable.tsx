import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useExclusivePress } from '@/hooks/useExclusivePress';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
}

/** The base of every control: a button role, a 44-point height and pressed feedback. */
export function Touchable({ onPress, className, ...pressableProps }: TouchableProps): ReactElement {
  const handlePress = useExclusivePress(onPress);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className={clsx('min-h-touch active:opacity-60', className)}
      {...pressableProps}
    />
  );
}

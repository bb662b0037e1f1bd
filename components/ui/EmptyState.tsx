import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StoneMark } from '@/components/ui/StoneMark';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Replaces the logo in the illustration. */
  icon?: IconName;
}

/** Fills the remaining height with an illustration, a message and `children` as actions. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[400px] grow items-center justify-center self-center px-4 py-6">
      <View className="h-36 w-36 items-center justify-center rounded-full bg-primarySoft">
        {icon ? <Icon name={icon} size={60} color="primary" /> : <StoneMark size={104} />}
      </View>
      <Text role="heading" variant="title" className="mt-6 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 text-center">
        {message}
      </Text>
      <View className="mt-6 gap-2 self-stretch">{children}</View>
    </View>
  );
}

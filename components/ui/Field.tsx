import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" className="flex-row items-start gap-1.5">
      <Icon name="alert" size={18} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface FieldProps extends PropsWithChildren {
  label: string;
  /** Shown opposite the label. */
  accessory?: ReactNode;
  error?: string;
}

/** A labelled form control with its error below it. */
export function Field({ label, accessory, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="caption" color="muted" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

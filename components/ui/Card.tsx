import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A bordered surface with horizontal padding. The caller sets vertical padding. */
export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('rounded-card border border-border bg-surface px-4', className)}
      {...viewProps}
    />
  );
}

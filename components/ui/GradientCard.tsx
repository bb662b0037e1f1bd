import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';

/** The brand gradient. Content on it uses the `onGradient` color. */
export function GradientCard({ className, children, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className={clsx('overflow-hidden rounded-header bg-gradientStart', className)}
      {...viewProps}
    >
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminderTaps } from '@/components/reminders/useReminderTaps';
import { useAppState } from '@/hooks/useAppState';
import { useIsMotionReduced } from '@/providers/MotionProvider';
import { useTheme } from '@/providers/ThemeProvider';

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const isOnboarded = useAppState((state) => state.document.profile.onboardingDone);
  useReminderTaps();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        {/* One instance for all weeks, so that two forms never hold the same draft. */}
        <Stack.Screen
          name="review/[week]"
          dangerouslySingular={() => 'review'}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="roles/index" />
        <Stack.Screen name="roles/[id]" />
        <Stack.Screen name="purpose" />
        <Stack.Screen name="journal" />
        <Stack.Screen name="(onboarding)/replay" options={{ gestureEnabled: false }} />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="(onboarding)/onboarding" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scrolling body of a screen without a tab bar. Children are spaced as cards. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      // A scroll region that holds only text must itself be reachable by keyboard.
      tabIndex={0}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: 16,
        paddingBottom: bottom + 24,
      }}
    >
      {children}
    </ScrollView>
  );
}

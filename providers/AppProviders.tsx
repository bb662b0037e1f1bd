import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { MotionProvider } from '@/providers/MotionProvider';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { StoreProvider } from '@/providers/StoreProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { Services } from '@/services/services';

/** Wraps the router, so that error boundaries also have the theme and the store. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider value={services}>
          <StoreProvider>
            <MotionProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </MotionProvider>
          </StoreProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

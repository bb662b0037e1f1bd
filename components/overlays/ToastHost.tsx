import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useActions } from '@/hooks/useAppState';
import { useAppStore } from '@/providers/StoreProvider';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 76;

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 480, alignSelf: 'center' },
});

export function ToastHost(): ReactElement | null {
  // Compared by reference, so that repeating a message restarts its timer.
  const toast = useStore(useAppStore().state, (state) => state.toast);
  const { hideToast } = useActions();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Entrance key={message} offsetY={12} style={styles.toast}>
        <View
          role="alert"
          testID="toast"
          className="min-h-button flex-row items-center gap-2.5 rounded-button bg-inverseSurface px-4"
        >
          {isError && <Icon name="alert" color="inverseText" />}
          <Text font="medium" color="inverseText" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              className="-mr-2 min-w-touch items-center justify-center px-2"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text font="bold" color="inversePrimary">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Entrance>
    </KeyboardStickyView>
  );
}

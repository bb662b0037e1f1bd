import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from '@/components/ui/Entrance';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  testID?: string;
}

/** A centered modal card, shown through `useOpenOverlay`. `children` are its fields and buttons. */
export function Dialog({
  title,
  message,
  illustration,
  onDismiss,
  testID,
  children,
}: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const headingRef = useScreenReaderFocus();
  useBackButton(onDismiss);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Entrance style={StyleSheet.absoluteFill}>
      <View className="absolute inset-0 bg-scrim" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            paddingHorizontal: 24,
            paddingTop: top + 24,
            paddingBottom: bottom + 24,
          }}
        >
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onDismiss} />
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            testID={testID}
            onAccessibilityEscape={onDismiss}
            className="w-full max-w-[360px] self-center rounded-sheet border border-border bg-surface p-6 pb-5"
          >
            {illustration}
            <Text ref={headingRef} role="heading" variant="title" className="text-center">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="muted" className="mt-2 text-center">
                {message}
              </Text>
            )}
            <View className="mt-5 gap-2">{children}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Entrance>
  );
}

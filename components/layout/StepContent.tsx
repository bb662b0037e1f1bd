import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { ENTRANCE_TIMING } from '@/constants/motion';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';

const FIELD_CLEARANCE = 24;

interface StepContentProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function StepContent({
  title,
  subtitle,
  footer,
  scrollRef,
  children,
}: StepContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const headingRef = useScreenReaderFocus();
  const [footerHeight, setFooterHeight] = useState(0);
  // The footer ignores taps while the step slides in, so that a double tap cannot skip the step.
  const [isEntering, setIsEntering] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), ENTRANCE_TIMING.duration);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight - bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, gap: 12, padding: 16, paddingTop: 12 }}
      >
        {title !== undefined && (
          <View className="mb-1 gap-1.5 px-1">
            <Text ref={headingRef} role="heading" variant="display">
              {title}
            </Text>
            {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
          </View>
        )}
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          className="gap-1 bg-background px-4 pt-2"
          style={{ paddingBottom: bottom + 12, pointerEvents: isEntering ? 'none' : 'auto' }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

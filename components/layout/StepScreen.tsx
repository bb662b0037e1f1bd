import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { Entrance } from '@/components/ui/Entrance';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressDots } from '@/components/ui/ProgressDots';
import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n/translate';

const SLIDE_DISTANCE = 48;
const FIELD_CLEARANCE = 24;

interface StepScreenProps extends PropsWithChildren {
  stepIndex: number;
  stepCount: number;
  onBack?: () => unknown;
  onClose?: () => unknown;
}

/** The frame of a multi-step flow. It stays mounted while its `StepContent` child changes. */
export function StepScreen({
  stepIndex,
  stepCount,
  onBack,
  onClose,
  children,
}: StepScreenProps): ReactElement {
  const [transition, setTransition] = useState({ stepIndex, direction: 0 });
  if (transition.stepIndex !== stepIndex) {
    setTransition({ stepIndex, direction: Math.sign(stepIndex - transition.stepIndex) });
  }

  return (
    <Screen>
      <View className="flex-row items-center justify-between px-4 py-2">
        <View className="h-touch w-touch">
          {onBack && <IconButton icon="back" label={translate('common.back')} onPress={onBack} />}
        </View>
        <ProgressDots stepIndex={stepIndex} stepCount={stepCount} />
        <View className="h-touch w-touch">
          {onClose && (
            <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
          )}
        </View>
      </View>
      <View className="flex-1 overflow-hidden">
        <Entrance
          key={stepIndex}
          offsetX={transition.direction * SLIDE_DISTANCE}
          style={{ flex: 1 }}
        >
          {children}
        </Entrance>
      </View>
    </Screen>
  );
}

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
  const [footerHeight, setFooterHeight] = useState(0);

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
            <Text role="heading" variant="display">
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
          style={{ paddingBottom: bottom + 12 }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFooter, SheetFooterContext } from '@/components/overlays/SheetFooter';
import { useFocusedInputScroll } from '@/components/overlays/useFocusedInputScroll';
import { SHEET_CLOSE_DURATION_MS, type SheetController } from '@/components/overlays/useSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FADE_TIMING } from '@/constants/motion';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';
import { translate } from '@/i18n/translate';
import { useIsMotionReduced } from '@/providers/MotionProvider';

const TOP_CLEARANCE = 12;

function SheetHandle(): ReactElement {
  return <View className="mb-1 mt-2 h-1 w-9 self-center rounded-full bg-track" />;
}

function SheetBackground({ pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View pointerEvents={pointerEvents} className="absolute inset-0 rounded-t-sheet bg-surface" />
  );
}

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  /** Replaces the default title row and its close button. */
  header?: ReactNode;
  /** A form's main button, which stays visible above the keyboard. */
  footer?: ReactNode;
}

/** A scrolling bottom sheet that fits its content and stays above the keyboard. */
export function Sheet({ controller, title, header, footer, children }: SheetProps): ReactElement {
  const { isDirty, isClosing, close, requestClose } = controller;
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const sheetRef = useRef<BottomSheet>(null);
  const headingRef = useScreenReaderFocus();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, contentRef, scrollHandlers } = useFocusedInputScroll(footerHeight);
  const opacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const sheetStyle = useAnimatedStyle(() => ({ opacity: isMotionReduced ? opacity.get() : 1 }));

  useBackButton(requestClose);
  useAnnouncement(title);
  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, FADE_TIMING));
    if (isClosing && !isMotionReduced) {
      sheetRef.current?.forceClose({ duration: SHEET_CLOSE_DURATION_MS });
    }
  }, [isClosing, isMotionReduced, opacity]);

  const footerContent = (
    <View
      className="bg-surface px-5 pt-3"
      style={{ paddingBottom: bottom + 12 }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={requestClose}
      className="flex-1"
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-scrim" onPress={requestClose} />
      </Animated.View>
      <Animated.View style={[styles.layer, sheetStyle]}>
        <SheetFooterContext value={footerContent}>
          <BottomSheet
            ref={sheetRef}
            // The default groups the whole sheet into one screen-reader element.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={top + TOP_CLEARANCE}
            // A swipe cannot ask before it discards, so it only closes an unchanged sheet.
            enablePanDownToClose={!isDirty}
            keyboardBlurBehavior="restore"
            overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            backgroundComponent={SheetBackground}
            style={{ marginHorizontal: Math.max(width - MAX_CONTENT_WIDTH, 0) / 2 }}
            onClose={close}
          >
            <BottomSheetScrollView
              ref={scrollRef}
              {...scrollHandlers}
              keyboardShouldPersistTaps="handled"
            >
              <View
                ref={contentRef}
                collapsable={false}
                className="gap-4 px-5"
                style={{ paddingBottom: footer ? footerHeight + 4 : bottom + 16 }}
              >
                {header ?? (
                  <View className="-mb-2 -mr-2.5 flex-row items-center justify-between gap-2">
                    <Text ref={headingRef} role="heading" variant="title" className="shrink">
                      {title}
                    </Text>
                    <IconButton
                      icon="close"
                      variant="plain"
                      label={translate('common.close')}
                      onPress={requestClose}
                    />
                  </View>
                )}
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetFooterContext>
      </Animated.View>
      {/* Blocks a second tap on Save while the sheet slides out. */}
      {isClosing && <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" />}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });

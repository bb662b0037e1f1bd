import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Entrance } from '@/components/ui/Entrance';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressDots } from '@/components/ui/ProgressDots';
import { translate } from '@/i18n/translate';

const SLIDE_DISTANCE = 48;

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

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** The fill when selected. Defaults to 'primary'. */
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-input bg-surfaceVariant"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const fill = colors[TONES[segment.tone ?? 'primary'].text];
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            className="grow p-[3px]"
            onPress={() => onChange(segment.value)}
          >
            <View
              className="grow items-center justify-center rounded-[11px] p-1"
              style={isSelected && { backgroundColor: fill }}
            >
              <Text font="semibold" color={isSelected ? 'onPrimary' : 'muted'} isNumeric>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

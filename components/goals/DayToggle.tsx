import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { getGlyphColor } from '@/constants/colorUtils';
import { useTheme } from '@/providers/ThemeProvider';

interface DayToggleProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'> {
  letter: string;
  label: string;
  color: string;
  isChecked: boolean;
  isToday?: boolean;
  isFuture?: boolean;
  isPlanned?: boolean;
}

/** One day in a row of days. The row's toggles share its width. */
export function DayToggle({
  letter,
  label,
  color,
  isChecked,
  isToday = false,
  isFuture = false,
  isPlanned = false,
  ...touchableProps
}: DayToggleProps): ReactElement {
  const { colors } = useTheme();
  const uncheckedBackground = isFuture || isToday ? 'transparent' : colors.surfaceVariant;
  const uncheckedText = isToday ? colors.text : colors.muted;

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      className="flex-1 items-center gap-1 px-px pt-1"
      {...touchableProps}
    >
      {/* Yoga applies `aspect-square` before `max-w-*`, so the limit needs its own view. */}
      <View className="w-full max-w-9">
        <View
          className="aspect-square w-full items-center justify-center rounded-full border-2"
          style={{
            backgroundColor: isChecked ? color : uncheckedBackground,
            borderColor: isToday ? color : 'transparent',
          }}
        >
          <Text variant="glyph" style={{ color: isChecked ? getGlyphColor(color) : uncheckedText }}>
            {letter}
          </Text>
        </View>
      </View>
      <View className="h-1 w-3 rounded-full" style={isPlanned && { backgroundColor: color }} />
    </Touchable>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentProps, ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import type { LocalTime } from '@/domain/dates';
import type { TimePickerProps } from '@/services/timePicker/timePicker';

type SharedPickerProps = Pick<
  ComponentProps<typeof DateTimePicker>,
  'value' | 'timeZoneName' | 'onValueChange'
> & { mode: 'time' };

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: 44,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
});

// The picker exchanges instants. In UTC every wall-clock time exists, and the result does not
// depend on Hermes and the system agreeing about the zone.
function getSharedProps(time: LocalTime, onChange: (time: LocalTime) => void): SharedPickerProps {
  return {
    mode: 'time',
    value: new Date(`2001-01-01T${time}:00Z`),
    timeZoneName: 'UTC',
    onValueChange: (_event, instant) => onChange(instant.toISOString().slice(11, 16)),
  };
}

/** The compact control follows the system's 12 or 24-hour setting by itself. */
function IosTimePicker({
  time,
  accessibilityLabel,
  colorScheme,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getSharedProps(time, onChange)}
      display="compact"
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

/** Android has no inline control, and the library advises its imperative API for the dialog. */
function AndroidTimePicker({
  time,
  accessibilityLabel,
  uses24HourClock,
  onChange,
  children,
}: TimePickerProps): ReactElement {
  function openDialog(): void {
    DateTimePickerAndroid.open({ ...getSharedProps(time, onChange), is24Hour: uses24HourClock });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: time }}
      android_ripple={{ foreground: true }}
      style={styles.touchTarget}
      onPress={openDialog}
    >
      {children}
    </Pressable>
  );
}

export const DeviceTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

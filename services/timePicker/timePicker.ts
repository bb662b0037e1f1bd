import type { ComponentType, ReactNode } from 'react';

import type { LocalTime } from '@/domain/dates';

export interface TimePickerProps {
  time: LocalTime;
  accessibilityLabel: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange: (time: LocalTime) => void;
  /** The formatted time, rendered by platforms whose picker has no inline control. */
  children: ReactNode;
}

export type TimePicker = ComponentType<TimePickerProps>;

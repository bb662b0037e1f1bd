import { type ChangeEvent, type ReactElement, useState } from 'react';

import { THEME_COLORS } from '@/constants/theme';
import { FONT_FAMILIES } from '@/constants/typography';
import type { TimePickerProps } from '@/services/timePicker/timePicker';

// An inline style cannot reach the browser's clock icon, which ignores the text color.
const HIDE_ICON_CSS = 'input[type=time]::-webkit-calendar-picker-indicator { display: none }';

export function BrowserTimePicker({
  time,
  accessibilityLabel,
  colorScheme,
  onChange,
}: TimePickerProps): ReactElement {
  // `time` changes only after a save, which would otherwise reset the field between keystrokes.
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const colors = THEME_COLORS[colorScheme];

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setDraftTime(target.value);
    // The value is empty while the hour or the minute is missing.
    if (target.value !== '') onChange(target.value);
  }

  return (
    <>
      <style>{HIDE_ICON_CSS}</style>
      <input
        type="time"
        aria-label={accessibilityLabel}
        value={draftTime ?? time}
        onChange={handleChange}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onBlur={() => setDraftTime(null)}
        style={{
          boxSizing: 'border-box',
          height: 44,
          padding: '0 10px 0 18px',
          border: 'none',
          borderRadius: 22,
          backgroundColor: colors.primarySoft,
          color: colors.primary,
          colorScheme,
          font: `16px ${FONT_FAMILIES.semibold}, system-ui, sans-serif`,
          fontVariantNumeric: 'tabular-nums',
        }}
      />
    </>
  );
}

import { createElement } from 'react';

/**
 * Pick a time with `fireEvent(screen.getByLabelText(label), 'change', '08:00')`.
 * 'View' is the host element that React Native's View renders in Jest. Naming it here, instead of
 * importing react-native, keeps the fakes importable from the `node` project.
 */
export function FakeTimePicker({ accessibilityLabel, onChange, children }) {
  return createElement('View', { accessibilityLabel, onChange }, children);
}

import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DeviceTimePicker } from '@/services/timePicker/DeviceTimePicker';

const mockOpenDialog = jest.fn();

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/materialdatepicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/materialtimepicker', () => ({}));

function renderPicker() {
  const onChange = jest.fn();
  render(
    <DeviceTimePicker
      time="07:30"
      accessibilityLabel="Morning time"
      uses24HourClock={false}
      colorScheme="dark"
      onChange={onChange}
    >
      <Text>7:30 AM</Text>
    </DeviceTimePicker>,
  );
  return { onChange, control: screen.getByLabelText('Morning time') };
}

function toTimestamp(time) {
  return Date.parse(`2001-01-01T${time}Z`);
}

if (Platform.OS === 'ios') {
  describe('the inline control', () => {
    it('shows the time in the color scheme, in place of the children', () => {
      const { control } = renderPicker();

      expect(control.props).toMatchObject({
        mode: 'time',
        displayIOS: 'compact',
        themeVariant: 'dark',
        date: toTimestamp('07:30'),
        timeZoneName: 'UTC',
      });
      expect(screen.queryByText('7:30 AM')).toBeNull();
    });

    it.each(['00:05', '12:05', '18:30'])('reports %s as HH:mm', (time) => {
      const { control, onChange } = renderPicker();
      fireEvent(control, 'change', { nativeEvent: { timestamp: toTimestamp(time) } });
      expect(onChange).toHaveBeenCalledWith(time);
    });
  });
} else {
  describe('the dialog', () => {
    it('opens from a 44-point button around the children', () => {
      renderPicker();
      const button = screen.getByRole('button', { name: 'Morning time' });
      expect(button).toHaveTextContent('7:30 AM');
      expect(button).toHaveStyle({ minHeight: 44, minWidth: 44 });
    });

    it("starts at the time, with the device's clock format", async () => {
      mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });
      await userEvent.press(renderPicker().control);

      expect(mockOpenDialog).toHaveBeenLastCalledWith(
        expect.objectContaining({
          value: toTimestamp('07:30'),
          timeZoneName: 'UTC',
          is24Hour: false,
        }),
      );
    });

    it.each(['00:05', '12:05', '18:30'])('reports %s as HH:mm', async (time) => {
      mockOpenDialog.mockResolvedValue({ action: 'timeSetAction', timestamp: toTimestamp(time) });
      const { control, onChange } = renderPicker();

      await userEvent.press(control);
      expect(onChange).toHaveBeenCalledWith(time);
    });

    it('reports nothing when dismissed', async () => {
      mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });
      const { control, onChange } = renderPicker();

      await userEvent.press(control);
      expect(onChange).not.toHaveBeenCalled();
    });
  });
}

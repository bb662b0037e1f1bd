import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { getTintColor } from '@/constants/colorUtils';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/providers/ThemeProvider';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label: string;
  icon?: IconName;
  /** Colors the icon and the selected state. Defaults to the primary color. */
  color?: string;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  color,
  isSelected,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const accentColor = color ?? colors.primary;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      className="max-w-full flex-row items-center gap-1.5 rounded-[22px] border px-3.5 py-1"
      style={{
        borderColor: isSelected ? accentColor : colors.border,
        backgroundColor: isSelected ? getTintColor(accentColor) : colors.surface,
      }}
      {...touchableProps}
    >
      {(isSelected || icon) && (
        <Icon name={isSelected || !icon ? 'checkBold' : icon} size={18} customColor={accentColor} />
      )}
      <Text font="medium" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

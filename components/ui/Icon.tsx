import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { type IconName, ICONS } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A color that is not a token, such as a role's. Overrides `color`. */
  customColor?: string;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'muted', customColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={ICONS[name]}
      size={size}
      color={customColor ?? colors[color]}
    />
  );
}

import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/constants/icons';
import { ACCENT_COLORS, type AccentName } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface AccentTileProps {
  icon: IconName;
  accent: AccentName;
  size?: number;
}

export function AccentTile({ icon, accent, size }: AccentTileProps): ReactElement {
  return <IconTile icon={icon} size={size} color={ACCENT_COLORS[accent][useTheme().scheme]} />;
}

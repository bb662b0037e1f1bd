import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getTintColor } from '@/constants/colorUtils';
import type { IconName } from '@/constants/icons';

interface IconTileProps {
  color: string;
  size?: number;
  icon?: IconName;
  /** Shown when there is no `icon`. */
  character?: string;
}

const LARGE_TILE_SIZE = 56;

export function IconTile({ color, size = 36, icon, character }: IconTileProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: getTintColor(color),
      }}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.56)} customColor={color} />
      ) : (
        <Text variant={size >= LARGE_TILE_SIZE ? 'display' : 'glyph'}>{character}</Text>
      )}
    </View>
  );
}

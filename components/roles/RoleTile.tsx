import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { isRoleIconName } from '@/constants/icons';
import type { Role } from '@/domain/schemas';
import { getFirstCharacter } from '@/domain/text';
import { useRoleColor } from '@/hooks/useRoleColor';

interface RoleTileProps {
  role: Pick<Role, 'name' | 'color' | 'icon'>;
  size?: number;
}

export function RoleTile({ role, size }: RoleTileProps): ReactElement {
  return (
    <IconTile
      size={size}
      color={useRoleColor(role)}
      icon={isRoleIconName(role.icon) ? role.icon : undefined}
      character={getFirstCharacter(role.name)}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RoleTile } from '@/components/roles/RoleTile';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { Role } from '@/domain/schemas';

interface RoleRowProps extends Omit<TouchableProps, 'role' | 'children'> {
  role: Role;
  /** Shown at the end of the pressable area, so it must not be interactive. */
  indicator?: ReactNode;
  /** Controls beside the pressable area. */
  children?: ReactNode;
}

/** A role's tile, name and description as one button. */
export function RoleRow({
  role,
  indicator,
  children,
  ...touchableProps
}: RoleRowProps): ReactElement {
  return (
    <View testID={`role-row-${role.id}`} className="flex-row items-center">
      <Touchable
        aria-label={role.name}
        className="flex-1 flex-row items-center gap-3 py-3 pr-2"
        {...touchableProps}
      >
        <RoleTile role={role} />
        <View className="flex-1">
          <Text variant="label">{role.name}</Text>
          {role.description !== undefined && (
            <Text variant="caption" font="regular" color="muted" numberOfLines={2}>
              {role.description}
            </Text>
          )}
        </View>
        {indicator}
      </Touchable>
      {children}
    </View>
  );
}

import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RoleTile } from '@/components/roles/RoleTile';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import type { Role } from '@/domain/schemas';
import { translate } from '@/i18n/translate';

interface RoleCardProps extends PropsWithChildren {
  role: Role;
  /** Shows "Add goal" in the header. */
  onAddGoal?: () => void;
}

/** A card headed by a role, holding that role's goals. */
export function RoleCard({ role, onAddGoal, children }: RoleCardProps): ReactElement {
  return (
    <Card testID={`role-card-${role.id}`} className={onAddGoal ? 'py-1.5' : 'pb-1.5 pt-3.5'}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className={clsx('grow basis-40 flex-row items-center gap-2.5', onAddGoal && 'py-2')}>
          <RoleTile role={role} size={28} />
          <Text role="heading" font="semibold" className="shrink">
            {role.name}
          </Text>
        </View>
        {role.archived && <Badge label={translate('common.archived')} />}
        {onAddGoal && (
          <PillButton
            isPlain
            icon="add"
            label={translate('goals.add')}
            aria-label={translate('goals.addForRole', { roleName: role.name })}
            onPress={onAddGoal}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

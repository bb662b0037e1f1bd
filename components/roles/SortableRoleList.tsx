import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { openRoleDetail } from '@/components/layout/navigation';
import { RoleRow } from '@/components/roles/RoleRow';
import { useRoleEditor } from '@/components/roles/useRoleEditor';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { Role } from '@/domain/schemas';
import { useActions } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useIsMotionReduced } from '@/providers/MotionProvider';
import { useServices } from '@/providers/ServicesProvider';

const DRAGGED_SCALE = 1.03;

interface SortableRoleCardProps {
  role: Role;
  index: number;
  roleCount: number;
}

function SortableRoleCard({ role, index, roleCount }: SortableRoleCardProps): ReactElement {
  const { openRole } = useRoleEditor();
  const { moveRole } = useActions();
  const roleName = role.name;
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: translate('roles.moveUp') }] : []),
    ...(index < roleCount - 1 ? [{ name: 'moveDown', label: translate('roles.moveDown') }] : []),
  ];

  async function runMoveAction(actionName: string): Promise<void> {
    const toIndex = actionName === 'moveUp' ? index - 1 : index + 1;
    if (!(await moveRole({ roleId: role.id, toIndex })).ok) return;
    AccessibilityInfo.announceForAccessibility(
      translate('roles.moved', { roleName, position: toIndex + 1, roleCount }),
    );
  }

  return (
    <Card>
      <RoleRow
        role={role}
        accessibilityHint={translate('roles.openHint')}
        accessibilityActions={moveActions}
        onAccessibilityAction={(event) => runMoveAction(event.nativeEvent.actionName)}
        onPress={() => openRoleDetail(role.id)}
      >
        <IconButton
          variant="plain"
          icon="edit"
          label={translate('roles.editLabel', { roleName })}
          onPress={() => openRole(role)}
        />
        {roleCount > 1 && (
          <View className="-mr-3">
            <Sortable.Handle>
              <View
                testID={`role-drag-${role.id}`}
                className="h-14 w-touch items-center justify-center"
              >
                <Icon name="drag" size={24} />
              </View>
            </Sortable.Handle>
          </View>
        )}
      </RoleRow>
    </Card>
  );
}

interface SortableRoleListProps {
  roles: Role[];
  /** The enclosing scroll view, which scrolls when a dragged card nears its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableRoleList({ roles, scrollRef }: SortableRoleListProps): ReactElement {
  const { moveRole } = useActions();
  const { haptics } = useServices();
  const isMotionReduced = useIsMotionReduced();
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  async function saveDroppedRole(roleId: string, toIndex: number): Promise<void> {
    if (!(await moveRole({ roleId, toIndex })).ok) setFailedMoveCount((count) => count + 1);
  }

  return (
    <Sortable.Grid
      // The grid keeps its dragged order until `data` changes, so a failed write remounts it.
      key={failedMoveCount}
      customHandle
      data={roles}
      keyExtractor={(role) => role.id}
      renderItem={({ item, index }) => (
        <SortableRoleCard role={item} index={index} roleCount={roles.length} />
      )}
      rowGap={8}
      overDrag="vertical"
      scrollableRef={scrollRef}
      dragActivationDelay={0}
      activeItemScale={isMotionReduced ? 1 : DRAGGED_SCALE}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => haptics.playSelection()}
      onOrderChange={() => haptics.playSelection()}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) void saveDroppedRole(key, toIndex);
      }}
    />
  );
}

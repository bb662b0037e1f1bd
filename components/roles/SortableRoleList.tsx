import { debounce } from 'es-toolkit/function/debounce';
import { type ReactElement, startTransition, useOptimistic, useState } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListDragEndEvent,
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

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

const PAN_ACTIVATION_OFFSET = 10;
/** Longer than the list's drop animation of 200 ms. */
const REORDER_TIMEOUT_MS = 400;

interface SortableRoleCardProps {
  role: Role;
  index: number;
  roleCount: number;
}

function SortableRoleCard({ role, index, roleCount }: SortableRoleCardProps): ReactElement {
  const { openRole } = useRoleEditor();
  const { moveRole } = useActions();
  const startDrag = useReorderableDrag();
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
    <Card className="mb-2">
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
          <Pressable
            testID={`role-drag-${role.id}`}
            // Screen readers use the row's move actions.
            accessible={false}
            tabIndex={-1}
            // Unlike onPressIn, this never starts a drag for a touch that has already ended.
            onLongPress={startDrag}
            delayLongPress={0}
            className="-mr-3 h-14 w-touch items-center justify-center"
          >
            <Icon name="drag" size={24} />
          </Pressable>
        )}
      </RoleRow>
    </Card>
  );
}

interface SortableRoleListProps {
  roles: Role[];
  header: ReactElement;
  footer: ReactElement;
}

/** The screen's scroll view. It scrolls when a dragged card nears its edge. */
export function SortableRoleList({ roles, header, footer }: SortableRoleListProps): ReactElement {
  const { moveRole } = useActions();
  const { playSelection } = useServices().haptics;
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  // Holds the dropped order until the write settles, so a failed write restores the stored order.
  const [displayedRoles, setDisplayedRoles] = useOptimistic(roles);
  const [dropCount, setDropCount] = useState(0);
  // Vertical only, which leaves horizontal movement to the iOS back swipe.
  const panGesture = Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET]);

  // The list omits onReorder for a card released exactly on its target position. Every drop is
  // therefore scheduled from onDragEnd, and onReorder only ends the wait.
  const saveDrop = debounce(({ from, to }: ReorderableListDragEndEvent) => {
    const role = displayedRoles[from];
    if (!role || from === to) return;
    setDropCount((count) => count + 1);
    startTransition(async () => {
      setDisplayedRoles(reorderItems(displayedRoles, from, to));
      await moveRole({ roleId: role.id, toIndex: to });
    });
  }, REORDER_TIMEOUT_MS);

  function playDragHaptic(): void {
    'worklet';
    scheduleOnRN(playSelection);
  }

  function scheduleDrop(event: ReorderableListDragEndEvent): void {
    'worklet';
    scheduleOnRN(saveDrop, event);
  }

  return (
    <ReorderableList
      data={displayedRoles}
      // A cell keeps its drag translation until it remounts.
      keyExtractor={(role) => `${role.id}-${dropCount}`}
      renderItem={({ item, index }) => (
        <SortableRoleCard role={item} index={index} roleCount={displayedRoles.length} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 24 }}
      panGesture={panGesture}
      cellAnimations={isMotionReduced ? { opacity: 1, transform: [] } : { opacity: 1 }}
      onDragStart={playDragHaptic}
      onIndexChange={playDragHaptic}
      onDragEnd={scheduleDrop}
      onReorder={() => saveDrop.flush()}
    />
  );
}

import { getUnusedRoleColor } from '@/components/roles/roleColors';
import { RoleSheet } from '@/components/roles/RoleSheet';
import { type RoleLifecycle, useRoleLifecycle } from '@/components/roles/useRoleLifecycle';
import { getActiveRoles } from '@/domain/lookups';
import { isAtRoleLimit } from '@/domain/roles';
import type { Role } from '@/domain/schemas';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { useAppStore } from '@/providers/StoreProvider';

interface RoleEditor extends RoleLifecycle {
  /** At the role limit, shows the rule instead of a form that could not be saved. */
  openNewRole: () => void;
  openRole: (role: Role) => void;
}

export function useRoleEditor(): RoleEditor {
  const { state, actions } = useAppStore();
  const openOverlay = useOpenOverlay();
  const lifecycle = useRoleLifecycle();

  function openNewRole(): void {
    const { document } = state.getState();
    if (isAtRoleLimit(document)) {
      actions.showToast({ message: translate('rules.roleLimit'), isError: true });
      return;
    }
    openOverlay(<RoleSheet initialColor={getUnusedRoleColor(getActiveRoles(document))} />);
  }

  return {
    ...lifecycle,
    openNewRole,
    openRole: (role) => openOverlay(<RoleSheet role={role} initialColor={role.color} />),
  };
}

import { useConfirm } from '@/components/overlays/useConfirm';
import { type ArchiveOptions, ArchiveRoleDialog } from '@/components/roles/ArchiveRoleDialog';
import { hasRoleGoals, isLastActiveRole } from '@/domain/roles';
import type { Role } from '@/domain/schemas';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { useAppStore } from '@/providers/StoreProvider';
import type { WriteResult } from '@/store/writer';

/** Each function resolves `ok: false` after a cancellation, a rule violation or a failed write. */
export interface RoleLifecycle {
  confirmArchive: (role: Role) => Promise<WriteResult>;
  /** Offers to archive instead when the role has goals. */
  confirmDelete: (role: Role) => Promise<WriteResult>;
  restoreRole: (role: Role) => Promise<WriteResult>;
}

export function useRoleLifecycle(): RoleLifecycle {
  const { state, actions } = useAppStore();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();

  async function reportSuccess(
    write: Promise<WriteResult>,
    operation: 'archive' | 'delete' | 'restore',
    role: Role,
  ): Promise<WriteResult> {
    const result = await write;
    if (result.ok) {
      actions.showToast({ message: translate(`roles.${operation}.done`, { roleName: role.name }) });
    }
    return result;
  }

  function refuseWithRule(code: 'roleRequired' | 'roleHasGoals', role: Role): WriteResult {
    const message = translate(`rules.${code}`, { roleName: role.name });
    actions.showToast({ message, isError: true });
    return { ok: false };
  }

  async function offerArchive(role: Role, isDeleteAlternative: boolean): Promise<WriteResult> {
    const options = await new Promise<ArchiveOptions | null>((resolve) => {
      openOverlay(
        <ArchiveRoleDialog
          role={role}
          isDeleteAlternative={isDeleteAlternative}
          onResult={resolve}
        />,
      );
    });
    if (!options) return { ok: false };
    return reportSuccess(actions.archiveRole({ roleId: role.id, ...options }), 'archive', role);
  }

  async function confirmArchive(role: Role): Promise<WriteResult> {
    const { document } = state.getState();
    if (isLastActiveRole(document, role)) return refuseWithRule('roleRequired', role);
    return offerArchive(role, false);
  }

  async function confirmDelete(role: Role): Promise<WriteResult> {
    const { document } = state.getState();
    if (isLastActiveRole(document, role)) return refuseWithRule('roleRequired', role);
    if (hasRoleGoals(document, role.id)) {
      return role.archived ? refuseWithRule('roleHasGoals', role) : offerArchive(role, true);
    }

    const isConfirmed = await confirm({
      title: translate('roles.delete.title', { roleName: role.name }),
      message: translate('roles.delete.message'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return { ok: false };
    return reportSuccess(actions.deleteRole(role.id), 'delete', role);
  }

  return {
    confirmArchive,
    confirmDelete,
    restoreRole: (role) => reportSuccess(actions.restoreRole(role.id), 'restore', role),
  };
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SheetController } from '@/components/overlays/useSheet';
import { useRoleLifecycle } from '@/components/roles/useRoleLifecycle';
import { Button } from '@/components/ui/Button';
import { findRole } from '@/domain/lookups';
import type { Role } from '@/domain/schemas';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import type { WriteResult } from '@/store/writer';

interface RoleSheetActionsProps {
  initialRole: Role;
  sheet: SheetController;
}

/** Archive or restore, and delete. */
export function RoleSheetActions({ initialRole, sheet }: RoleSheetActionsProps): ReactElement {
  const { confirmArchive, confirmDelete, restoreRole } = useRoleLifecycle();
  // A deleted role stays on screen while the sheet closes.
  const role = useAppState((state) => findRole(state.document, initialRole.id)) ?? initialRole;

  async function closeOnSuccess(write: Promise<WriteResult>): Promise<void> {
    const result = await write;
    if (!result.ok) return;
    // Unsaved edits can still be saved unless the role was deleted.
    if (findRole(result.next, role.id)) await sheet.requestClose();
    else sheet.close();
  }

  return (
    <View className="flex-row flex-wrap">
      <View className="grow">
        <Button
          variant="ghost"
          icon={role.archived ? 'restore' : 'archive'}
          label={translate(role.archived ? 'roles.restore.action' : 'roles.archive.action')}
          onPress={() => closeOnSuccess(role.archived ? restoreRole(role) : confirmArchive(role))}
        />
      </View>
      <View className="grow">
        <Button
          variant="dangerGhost"
          icon="delete"
          label={translate('common.delete')}
          onPress={() => closeOnSuccess(confirmDelete(role))}
        />
      </View>
    </View>
  );
}

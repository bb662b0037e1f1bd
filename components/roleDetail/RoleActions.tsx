import type { ReactElement } from 'react';

import { useRoleEditor } from '@/components/roles/useRoleEditor';
import { IconButton } from '@/components/ui/IconButton';
import type { Role } from '@/domain/schemas';
import { translate } from '@/i18n/translate';

export function RoleActions({ role }: { role: Role }): ReactElement {
  const { openRole, confirmArchive, restoreRole } = useRoleEditor();
  const action = role.archived ? 'restore' : 'archive';
  return (
    <>
      <IconButton
        icon={action}
        label={translate(`progress.roleDetail.${action}`)}
        onPress={() => (role.archived ? restoreRole(role) : confirmArchive(role))}
      />
      <IconButton
        icon="edit"
        label={translate('progress.roleDetail.edit')}
        onPress={() => openRole(role)}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { openRoleDetail } from '@/components/layout/navigation';
import { RoleRow } from '@/components/roles/RoleRow';
import { useRoleLifecycle } from '@/components/roles/useRoleLifecycle';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { PillButton } from '@/components/ui/PillButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getSortedRoles } from '@/domain/lookups';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function ArchivedRoleList(): ReactElement | null {
  const { restoreRole } = useRoleLifecycle();
  const roles = useAppState((state) =>
    getSortedRoles(state.document).filter((role) => role.archived),
  );
  if (roles.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={translate('common.archived')}
        detail={translate('roles.archivedDetail')}
      />
      <Card>
        <DividedList>
          {roles.map((role) => (
            <RoleRow
              key={role.id}
              role={role}
              accessibilityHint={translate('roles.openHint')}
              onPress={() => openRoleDetail(role.id)}
            >
              <PillButton
                label={translate('roles.restore.action')}
                aria-label={translate('roles.restore.label', { roleName: role.name })}
                onPress={() => restoreRole(role)}
              />
            </RoleRow>
          ))}
        </DividedList>
      </Card>
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ArchivedRoleList } from '@/components/roles/ArchivedRoleList';
import { SortableRoleList } from '@/components/roles/SortableRoleList';
import { useRoleEditor } from '@/components/roles/useRoleEditor';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { MAX_ACTIVE_ROLE_COUNT } from '@/domain/limits';
import { getActiveRoles } from '@/domain/lookups';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export default function RolesScreen(): ReactElement {
  const roles = useAppState((state) => getActiveRoles(state.document));
  const { openNewRole } = useRoleEditor();

  return (
    <Screen>
      <ScreenHeader
        title={translate('roles.title')}
        actions={<IconButton icon="add" label={translate('roles.add')} onPress={openNewRole} />}
      />
      <SortableRoleList
        roles={roles}
        header={
          <View className="pb-3">
            <SectionHeader
              title={translate('roles.active')}
              detail={translate('roles.activeCount', {
                roleCount: roles.length,
                maxRoleCount: MAX_ACTIVE_ROLE_COUNT,
              })}
            />
          </View>
        }
        footer={
          <View className="gap-3 pt-1">
            <Text variant="caption" font="regular" color="muted" className="px-1">
              {translate(roles.length > 1 ? 'roles.reorderHint' : 'roles.addHint')}
            </Text>
            <ArchivedRoleList />
          </View>
        }
      />
    </Screen>
  );
}

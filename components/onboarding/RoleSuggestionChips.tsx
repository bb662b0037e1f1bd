import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getUnusedRoleColor } from '@/components/roles/roleColors';
import { useRoleEditor } from '@/components/roles/useRoleEditor';
import { Chip } from '@/components/ui/Chip';
import { ROLE_SUGGESTIONS } from '@/constants/roleSuggestions';
import { ACCENT_COLORS } from '@/constants/theme';
import { getActiveRoles } from '@/domain/lookups';
import { findRoleNameConflict } from '@/domain/roles';
import { useActions, useDocument } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

/** The suggestions that are not yet active roles, followed by "Your own". */
export function RoleSuggestionChips(): ReactElement {
  const { scheme } = useTheme();
  const document = useDocument();
  const { addRole, restoreRole } = useActions();
  const { openNewRole } = useRoleEditor();

  return (
    <View className="flex-row flex-wrap gap-2">
      {ROLE_SUGGESTIONS.map(({ icon, accent }) => {
        const name = translate(`roles.suggestions.${icon}`);
        const existingRole = findRoleNameConflict(document, name);
        if (existingRole && !existingRole.archived) return null;

        const color = getUnusedRoleColor(getActiveRoles(document), accent);
        return (
          <Chip
            key={icon}
            icon={icon}
            color={ACCENT_COLORS[accent][scheme]}
            label={name}
            aria-label={translate('onboarding.roles.addLabel', { roleName: name })}
            // An archived role returns with its history instead of being duplicated.
            onPress={() =>
              existingRole ? restoreRole(existingRole.id) : addRole({ name, icon, color })
            }
          />
        );
      })}
      <Chip icon="add" label={translate('onboarding.roles.custom')} onPress={openNewRole} />
    </View>
  );
}

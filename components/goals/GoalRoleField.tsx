import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { getRoleShade } from '@/constants/colorUtils';
import { isRoleIconName } from '@/constants/icons';
import type { Role } from '@/domain/schemas';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

interface GoalRoleFieldProps {
  roles: Role[];
  roleId: string;
  error: string | undefined;
  onChange: (roleId: string) => void;
}

export function GoalRoleField({
  roles,
  roleId,
  error,
  onChange,
}: GoalRoleFieldProps): ReactElement {
  const { scheme } = useTheme();
  const label = translate('goals.roleLabel');
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {roles.map((role) => (
          <Chip
            key={role.id}
            label={role.name}
            icon={isRoleIconName(role.icon) ? role.icon : undefined}
            color={getRoleShade(role.color, scheme)}
            isSelected={role.id === roleId}
            onPress={() => onChange(role.id)}
          />
        ))}
      </View>
    </Field>
  );
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { RoleColorField, RoleIconField } from '@/components/roles/RoleAppearanceFields';
import { RoleSheetActions } from '@/components/roles/RoleSheetActions';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_ROLE_NAME_LENGTH } from '@/domain/limits';
import { findRoleNameConflict } from '@/domain/roles';
import { type Role, type RoleFormValues, type RoleInput, roleInputSchema } from '@/domain/schemas';
import { useActions, useDocument } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

interface RoleSheetProps {
  /** The role to edit. Absent for a new role. */
  role?: Role;
  initialColor: string;
}

export function RoleSheet({ role, initialColor }: RoleSheetProps): ReactElement {
  const document = useDocument();
  const { addRole, updateRole } = useActions();
  const { control, handleSubmit, setError } = useForm<RoleFormValues, unknown, RoleInput>({
    resolver: standardSchemaResolver(roleInputSchema),
    defaultValues: {
      name: role?.name ?? '',
      color: initialColor,
      icon: role?.icon ?? null,
      description: role?.description ?? '',
    },
  });
  const { isDirty } = useFormState({ control });
  const sheet = useSheet({ isDirty });

  async function saveRole(input: RoleInput): Promise<void> {
    const conflict = findRoleNameConflict(document, input.name, role?.id);
    if (conflict) {
      const key = conflict.archived ? 'roles.sheet.archivedDuplicate' : 'rules.duplicateRoleName';
      setError(
        'name',
        { message: translate(key, { roleName: conflict.name }) },
        { shouldFocus: true },
      );
      return;
    }
    const result = await (role ? updateRole({ ...input, roleId: role.id }) : addRole(input));
    if (result.ok) sheet.close();
  }

  const saveButton = (
    <Button
      testID="role-save"
      label={translate(role ? 'roles.sheet.save' : 'roles.add')}
      onPress={() => handleSubmit(saveRole)()}
    />
  );

  return (
    <Sheet
      controller={sheet}
      title={translate(role ? 'roles.sheet.editTitle' : 'roles.sheet.newTitle')}
      footer={saveButton}
    >
      <TextField
        control={control}
        name="name"
        label={translate('roles.sheet.nameLabel')}
        placeholder={translate('roles.sheet.namePlaceholder')}
        maxLength={MAX_ROLE_NAME_LENGTH}
        returnKeyType="done"
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={translate('roles.sheet.descriptionLabel')}
        placeholder={translate('roles.sheet.descriptionPlaceholder')}
      />
      <RoleColorField control={control} initialColor={initialColor} />
      <RoleIconField control={control} />
      {role && document.profile.onboardingDone && (
        <RoleSheetActions initialRole={role} sheet={sheet} />
      )}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StepContent } from '@/components/layout/StepContent';
import { RoleSuggestionChips } from '@/components/onboarding/RoleSuggestionChips';
import type { StepProps } from '@/components/onboarding/stepProps';
import { RoleRow } from '@/components/roles/RoleRow';
import { useRoleEditor } from '@/components/roles/useRoleEditor';
import { AccentTile } from '@/components/ui/AccentTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MAX_ACTIVE_ROLE_COUNT } from '@/domain/limits';
import { getActiveRoles } from '@/domain/lookups';
import { hasRoleGoals, isAtRoleLimit } from '@/domain/roles';
import type { Role } from '@/domain/schemas';
import { useActions, useDocument } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function RolesStep({ isReplay, onContinue }: StepProps): ReactElement {
  const document = useDocument();
  const { deleteRole } = useActions();
  const { openRole, confirmDelete } = useRoleEditor();
  const roles = getActiveRoles(document);
  const counts = { roleCount: roles.length, maxRoleCount: MAX_ACTIVE_ROLE_COUNT };

  function removeRole(role: Role): Promise<unknown> {
    const hasUserContent = role.description !== undefined || hasRoleGoals(document, role.id);
    return hasUserContent ? confirmDelete(role) : deleteRole(role.id);
  }

  return (
    <StepContent
      title={translate('onboarding.roles.title')}
      subtitle={translate('onboarding.roles.subtitle')}
      footer={
        <Button
          label={translate('common.continue')}
          disabled={roles.length === 0}
          onPress={onContinue}
        />
      }
    >
      <Card>
        {roles.length === 0 && (
          <ListRow
            leading={<AccentTile icon="roles" accent="blue" />}
            title={translate('onboarding.roles.emptyTitle')}
            subtitle={translate('onboarding.roles.emptyMessage')}
          />
        )}
        <DividedList>
          {roles.map((role) => (
            <RoleRow
              key={role.id}
              role={role}
              aria-label={translate('roles.editLabel', { roleName: role.name })}
              indicator={<Icon name="edit" />}
              onPress={() => openRole(role)}
            >
              {!isReplay && (
                <View className="-mr-2.5">
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={translate('onboarding.roles.removeLabel', { roleName: role.name })}
                    onPress={() => removeRole(role)}
                  />
                </View>
              )}
            </RoleRow>
          ))}
        </DividedList>
      </Card>
      <SectionHeader
        title={translate('onboarding.roles.suggestions')}
        detail={translate('roles.activeCount', counts)}
      />
      {isAtRoleLimit(document) ? (
        <Notice tone="primary" icon="info" message={translate('onboarding.roles.limit', counts)} />
      ) : (
        <RoleSuggestionChips />
      )}
    </StepContent>
  );
}

import type { ReactElement } from 'react';

import { StepContent } from '@/components/layout/StepContent';
import { StatementCard } from '@/components/purpose/StatementCard';
import { StatementSheet } from '@/components/purpose/StatementSheet';
import { ActionHeader } from '@/components/review/ActionHeader';
import { RoleTile } from '@/components/roles/RoleTile';
import { useRoleEditor } from '@/components/roles/useRoleEditor';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { getActiveRoles } from '@/domain/lookups';
import { findCurrentStatement } from '@/domain/statements';
import { useAppState } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

export function ReconnectStep({ onContinue }: { onContinue: () => Promise<void> }): ReactElement {
  const openOverlay = useOpenOverlay();
  const { openNewRole, openRole } = useRoleEditor();
  const roles = useAppState((state) => getActiveRoles(state.document));
  const hasStatement = useAppState((state) => findCurrentStatement(state.document) !== undefined);

  return (
    <StepContent
      title={translate('review.reconnect.title')}
      subtitle={translate('review.reconnect.subtitle')}
      footer={<Button label={translate('common.continue')} onPress={onContinue} />}
    >
      <ActionHeader title={translate('review.reconnect.statementTitle')}>
        {hasStatement && (
          <PillButton
            icon="edit"
            label={translate('common.edit')}
            aria-label={translate('review.reconnect.editStatement')}
            onPress={() => openOverlay(<StatementSheet />)}
          />
        )}
      </ActionHeader>
      <StatementCard />
      <ActionHeader title={translate('review.reconnect.rolesTitle')}>
        <PillButton
          icon="add"
          label={translate('review.reconnect.addRole')}
          onPress={openNewRole}
        />
      </ActionHeader>
      <Card>
        <DividedList>
          {roles.map((role) => (
            <ListRow
              key={role.id}
              testID={`review-role-${role.id}`}
              leading={<RoleTile role={role} />}
              title={role.name}
              subtitle={role.description}
              onPress={() => openRole(role)}
            />
          ))}
        </DividedList>
      </Card>
    </StepContent>
  );
}

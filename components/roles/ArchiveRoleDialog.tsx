import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/overlays/Dialog';
import { RoleTile } from '@/components/roles/RoleTile';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getRoleWeekGoals } from '@/domain/lookups';
import { getRemovableGoals } from '@/domain/roles';
import type { Role } from '@/domain/schemas';
import { useCurrentWeek, useDocument, useToday } from '@/hooks/useAppState';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

export interface ArchiveOptions {
  shouldRemoveGoals: boolean;
}

interface ArchiveRoleDialogProps {
  role: Role;
  /** Set when the dialog answers an attempt to delete a role that has goals. */
  isDeleteAlternative: boolean;
  /** Receives null when the user cancels. */
  onResult: (options: ArchiveOptions | null) => void;
}

export function ArchiveRoleDialog({
  role,
  isDeleteAlternative,
  onResult,
}: ArchiveRoleDialogProps): ReactElement {
  const closeOverlay = useCloseOverlay();
  const document = useDocument();
  const weekGoals = getRoleWeekGoals(document, role.id, useCurrentWeek().index);
  const removableGoals = getRemovableGoals(document, role.id, useToday());
  const [shouldRemoveGoals, setShouldRemoveGoals] = useState(false);

  const keptGoalCount = weekGoals.filter(
    (goal) => !shouldRemoveGoals || !removableGoals.includes(goal),
  ).length;
  const roleName = role.name;
  const effect = translate('roles.archive.message');
  const removeLabel = translate('roles.archive.removeGoals', { count: removableGoals.length });

  function settleDialog(options: ArchiveOptions | null): void {
    closeOverlay();
    onResult(options);
  }

  return (
    <Dialog
      title={translate(isDeleteAlternative ? 'roles.archive.insteadTitle' : 'roles.archive.title', {
        roleName,
      })}
      message={
        isDeleteAlternative ? `${translate('rules.roleHasGoals', { roleName })} ${effect}` : effect
      }
      illustration={
        <View className="mb-4 items-center">
          <RoleTile role={role} size={56} />
        </View>
      }
      onDismiss={() => settleDialog(null)}
    >
      {weekGoals.length > 0 && (
        <Notice
          tone="primary"
          icon="info"
          message={
            keptGoalCount > 0
              ? translate('roles.archive.weekGoals', { count: keptGoalCount })
              : translate('roles.archive.noWeekGoals')
          }
        />
      )}
      {removableGoals.length > 0 && (
        <Touchable
          role="checkbox"
          aria-label={removeLabel}
          aria-checked={shouldRemoveGoals}
          className="flex-row items-center gap-2 px-2 py-1"
          onPress={() => setShouldRemoveGoals(!shouldRemoveGoals)}
        >
          <Icon
            name={shouldRemoveGoals ? 'checkboxChecked' : 'checkbox'}
            size={24}
            color={shouldRemoveGoals ? 'primary' : 'muted'}
          />
          <Text variant="caption" className="flex-1">
            {removeLabel}
          </Text>
        </Touchable>
      )}
      <View className="mt-1">
        <Button
          testID="dialog-confirm"
          label={translate('roles.archive.action')}
          onPress={() => settleDialog({ shouldRemoveGoals })}
        />
      </View>
      <Button
        variant="ghost"
        label={translate('common.cancel')}
        onPress={() => settleDialog(null)}
      />
    </Dialog>
  );
}

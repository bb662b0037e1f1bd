import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';

import { GoalRoleField } from '@/components/goals/GoalRoleField';
import { GoalScheduleFields } from '@/components/goals/GoalScheduleFields';
import { type GoalSuggestion, GoalSuggestions } from '@/components/goals/GoalSuggestions';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { isRoleAtGoalLimit } from '@/domain/goals';
import { MAX_GOAL_NOTE_LENGTH, MAX_GOAL_TITLE_LENGTH } from '@/domain/limits';
import { getSortedRoles } from '@/domain/lookups';
import { type GoalFormValues, type GoalInput, goalInputSchema } from '@/domain/schemas';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

interface GoalSheetProps {
  /** The goal to edit, or only the `roleId` of a new goal. */
  goal: Pick<GoalInput, 'roleId'> & Partial<GoalInput>;
  /** The week's other goals, which count toward the limit. */
  otherGoals: Pick<GoalInput, 'roleId' | 'title'>[];
  /** The sheet closes when this resolves `ok`, and otherwise keeps its input. */
  onSave: (input: GoalInput) => Promise<{ ok: boolean }>;
  onDelete?: () => Promise<{ ok: boolean }>;
}

export function GoalSheet({ goal, otherGoals, onSave, onDelete }: GoalSheetProps): ReactElement {
  const { control, handleSubmit, setValue, getFieldState } = useForm<
    GoalFormValues,
    unknown,
    GoalInput
  >({
    resolver: standardSchemaResolver(goalInputSchema),
    defaultValues: {
      roleId: goal.roleId,
      title: goal.title ?? '',
      note: goal.note ?? '',
      targetCount: goal.targetCount ?? 1,
      plannedDays: goal.plannedDays ?? [],
    },
  });
  const { isDirty } = useFormState({ control });
  const sheet = useSheet({ isDirty });
  const title = useWatch({ control, name: 'title' });
  const { field: roleField } = useController({ control, name: 'roleId' });
  const roles = useAppState((state) =>
    getSortedRoles(state.document).filter((role) => !role.archived || role.id === goal.roleId),
  );

  const isNew = goal.title === undefined;
  const roleId = roleField.value;
  const roleName = roles.find((role) => role.id === roleId)?.name ?? '';
  const isAtLimit = isRoleAtGoalLimit(otherGoals, roleId);

  function applySuggestion(suggestion: GoalSuggestion): void {
    setValue('title', suggestion.title, { shouldDirty: true, shouldValidate: true });
    const hasOwnSchedule =
      getFieldState('targetCount').isDirty || getFieldState('plannedDays').isDirty;
    if (hasOwnSchedule || suggestion.targetCount === undefined) return;
    setValue('targetCount', suggestion.targetCount);
    setValue('plannedDays', suggestion.plannedDays ?? []);
  }

  async function closeOnSuccess(write: Promise<{ ok: boolean }>): Promise<void> {
    if ((await write).ok) sheet.close();
  }

  const saveButton = (
    <Button
      testID="goal-save"
      label={translate(isNew ? 'goals.add' : 'goals.save')}
      disabled={isAtLimit}
      onPress={() => handleSubmit((input) => closeOnSuccess(onSave(input)))()}
    />
  );

  return (
    <Sheet
      controller={sheet}
      title={translate(isNew ? 'goals.newTitle' : 'goals.editTitle')}
      footer={saveButton}
    >
      <TextField
        control={control}
        name="title"
        label={translate('goals.titleLabel')}
        placeholder={translate('goals.titlePlaceholder')}
        maxLength={MAX_GOAL_TITLE_LENGTH}
        returnKeyType="done"
      />
      {isNew && title === '' && !isAtLimit && (
        <GoalSuggestions
          roleId={roleId}
          excludedTitles={otherGoals
            .filter((other) => other.roleId === roleId)
            .map((other) => other.title)}
          onSelect={applySuggestion}
        />
      )}
      <GoalRoleField
        roles={roles}
        roleId={roleId}
        error={isAtLimit ? translate('rules.goalLimit', { roleName }) : undefined}
        onChange={roleField.onChange}
      />
      <GoalScheduleFields control={control} />
      <TextField
        multiline
        control={control}
        name="note"
        label={translate('goals.noteLabel')}
        placeholder={translate('goals.notePlaceholder')}
        maxLength={MAX_GOAL_NOTE_LENGTH}
      />
      {onDelete && (
        <Button
          variant="dangerGhost"
          label={translate('goals.delete')}
          onPress={() => closeOnSuccess(onDelete())}
        />
      )}
    </Sheet>
  );
}

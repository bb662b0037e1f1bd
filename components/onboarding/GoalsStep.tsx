import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type GoalSuggestion, GoalSuggestions } from '@/components/goals/GoalSuggestions';
import { useGoalEditor } from '@/components/goals/useGoalEditor';
import { StepContent } from '@/components/layout/StepContent';
import { ContinueButton } from '@/components/onboarding/ContinueButton';
import type { StepProps } from '@/components/onboarding/stepProps';
import { RoleCard } from '@/components/roles/RoleCard';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { findReview, getActiveRoles, getActiveWeekGoals, groupGoalsByRole } from '@/domain/lookups';
import { useActions, useCurrentWeek, useDocument } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function GoalsStep({ onContinue }: Pick<StepProps, 'onContinue'>): ReactElement {
  const document = useDocument();
  const weekIndex = useCurrentWeek().index;
  const { addGoal } = useActions();
  const { openNewGoal, openGoal } = useGoalEditor(weekIndex);
  const goals = getActiveWeekGoals(document, weekIndex);
  // A replay can reach this step after the current week's review.
  const isEditable = findReview(document, weekIndex) === undefined;

  function addSuggestion(
    roleId: string,
    { title, targetCount = 1, plannedDays }: GoalSuggestion,
  ): Promise<unknown> {
    return addGoal({ weekIndex, roleId, title, targetCount, plannedDays });
  }

  return (
    <StepContent
      title={translate('onboarding.goals.title')}
      subtitle={translate('onboarding.goals.subtitle')}
      footer={<ContinueButton isSkipping={goals.length === 0} onPress={onContinue} />}
    >
      {!isEditable && (
        <Notice tone="primary" icon="lock" message={translate('onboarding.goals.reviewed')} />
      )}
      {groupGoalsByRole(getActiveRoles(document), goals)
        .filter(({ roleGoals }) => isEditable || roleGoals.length > 0)
        .map(({ role, roleGoals }) => (
          <RoleCard
            key={role.id}
            role={role}
            onAddGoal={isEditable ? () => openNewGoal(role.id) : undefined}
          >
            <DividedList>
              {roleGoals.map((goal) => (
                <ListRow
                  key={goal.id}
                  title={goal.title}
                  subtitle={translate('onboarding.goals.schedule', { count: goal.targetCount })}
                  onPress={isEditable ? () => openGoal(goal) : undefined}
                />
              ))}
            </DividedList>
            {roleGoals.length === 0 && (
              <View className="gap-3.5 pb-3.5">
                <Text variant="caption" color="muted">
                  {translate('onboarding.goals.empty')}
                </Text>
                <GoalSuggestions
                  roleId={role.id}
                  excludedTitles={[]}
                  onSelect={(suggestion) => addSuggestion(role.id, suggestion)}
                />
              </View>
            )}
          </RoleCard>
        ))}
    </StepContent>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useGoalEditor } from '@/components/goals/useGoalEditor';
import { PlanGoalRow } from '@/components/plan/PlanGoalRow';
import { RoleCard } from '@/components/roles/RoleCard';
import { DividedList } from '@/components/ui/DividedList';
import { Notice } from '@/components/ui/Notice';
import { findReview, getSortedRoles, getWeekGoals, groupGoalsByRole } from '@/domain/lookups';
import type { Week } from '@/domain/weeks';
import { useAppState, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** One card for each role in the week's plan. */
export function PlanRoleCards({ week }: { week: Week }): ReactElement {
  const roles = useAppState((state) => getSortedRoles(state.document));
  const goals = useAppState((state) => getWeekGoals(state.document, week.index));
  const isReviewed = useAppState((state) => findReview(state.document, week.index) !== undefined);
  const isPast = week.endDate < useToday();
  const { openNewGoal, openGoal } = useGoalEditor(week.index);

  // An archived role appears only as history, and an empty role only where it can be planned.
  const groups = groupGoalsByRole(roles, goals).filter(({ role, roleGoals }) =>
    roleGoals.length > 0 ? isPast || !role.archived : !isReviewed && !role.archived,
  );

  return (
    <>
      {groups.map(({ role, roleGoals }) => (
        <RoleCard
          key={role.id}
          role={role}
          onAddGoal={isReviewed || role.archived ? undefined : () => openNewGoal(role.id)}
        >
          <DividedList>
            {roleGoals.map((goal) => (
              <PlanGoalRow
                key={goal.id}
                goal={goal}
                role={role}
                week={week}
                onEdit={isReviewed ? undefined : () => openGoal(goal)}
              />
            ))}
          </DividedList>
          {roleGoals.length === 0 && (
            <View className="pb-2.5 pt-1">
              <Notice
                // The warning is about imbalance, so a week that is not planned at all stays calm.
                tone={isPast || goals.length === 0 ? 'neutral' : 'warning'}
                icon={isPast ? 'info' : 'tip'}
                message={translate(isPast ? 'plan.noGoalsPast' : 'plan.noGoalsWarning')}
              />
            </View>
          )}
        </RoleCard>
      ))}
    </>
  );
}

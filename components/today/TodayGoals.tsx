import type { ReactElement } from 'react';

import { RoleCard } from '@/components/roles/RoleCard';
import { GoalRow } from '@/components/today/GoalRow';
import { DividedList } from '@/components/ui/DividedList';
import { getActiveRoles, groupGoalsByRole } from '@/domain/lookups';
import type { Goal } from '@/domain/schemas';
import type { Week } from '@/domain/weeks';
import { useAppState } from '@/hooks/useAppState';

export function TodayGoals({ week, goals }: { week: Week; goals: Goal[] }): ReactElement {
  const roles = useAppState((state) => getActiveRoles(state.document));
  return (
    <>
      {groupGoalsByRole(roles, goals)
        .filter(({ roleGoals }) => roleGoals.length > 0)
        .map(({ role, roleGoals }) => (
          <RoleCard key={role.id} role={role}>
            <DividedList>
              {roleGoals.map((goal) => (
                <GoalRow key={goal.id} goal={goal} role={role} week={week} />
              ))}
            </DividedList>
          </RoleCard>
        ))}
    </>
  );
}

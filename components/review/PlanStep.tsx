import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StepContent } from '@/components/layout/StepContent';
import { IntendedChangeCard } from '@/components/plan/IntendedChangeCard';
import { ActionHeader } from '@/components/review/ActionHeader';
import { EarlyReviewNotice } from '@/components/review/EarlyReviewNotice';
import { FooterError } from '@/components/review/FooterError';
import { PlanEntryRow } from '@/components/review/PlanEntryRow';
import { useReviewPlanEditor } from '@/components/review/useReviewPlanEditor';
import { useReviewSubmission } from '@/components/review/useReviewSubmission';
import { RoleCard } from '@/components/roles/RoleCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { getCopyableGoals } from '@/domain/draftGoals';
import { isRoleAtGoalLimit } from '@/domain/goals';
import { getActiveRoles, groupGoalsByRole } from '@/domain/lookups';
import { countExcessGoals, getReviewPlan } from '@/domain/reviewPlan';
import { getReviewDraft } from '@/domain/reviews';
import type { Week } from '@/domain/weeks';
import { useActions, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** The last step. `week` is the reviewed week. */
export function PlanStep({ week }: { week: Week }): ReactElement {
  const today = useToday();
  const { formatWeekRange } = useFormatters();
  const { copyAllGoalsToDraft } = useActions();
  const { document, submitReview } = useReviewSubmission(week.index);
  const draft = getReviewDraft(document, week.index);
  const plan = getReviewPlan(document, draft, today);
  const { openNewGoal, openGoal, removeGoal } = useReviewPlanEditor(week.index, plan);

  const roles = getActiveRoles(document);
  const rolesOverLimit = roles.filter((role) => countExcessGoals(plan, role.id) > 0);
  const isFutureWeek = plan.week.startDate > today;

  return (
    <StepContent
      title={translate(isFutureWeek ? 'review.plan.nextWeekTitle' : 'review.plan.thisWeekTitle')}
      subtitle={formatWeekRange(plan.week, today)}
      footer={
        <>
          {rolesOverLimit.length > 0 && (
            <FooterError
              message={translate('review.plan.rolesOverLimit', {
                roleNames: rolesOverLimit.map((role) => role.name).join(', '),
              })}
            />
          )}
          <Button
            testID="review-save"
            label={translate('review.plan.save')}
            disabled={rolesOverLimit.length > 0}
            onPress={submitReview}
          />
        </>
      }
    >
      <IntendedChangeCard text={draft.toChange.trim()} />
      <ActionHeader title={translate('review.plan.goalCount', { count: plan.plannedGoals.length })}>
        {getCopyableGoals(document, week.index, today).length > 0 && (
          <PillButton
            icon="copy"
            label={translate('review.plan.copyAll')}
            onPress={() => copyAllGoalsToDraft(week.index)}
          />
        )}
      </ActionHeader>
      {groupGoalsByRole(roles, plan.entries).map(({ role, roleGoals: entries }) => (
        <RoleCard key={role.id} role={role} onAddGoal={() => openNewGoal(role.id)}>
          {entries.map((entry, index) => (
            <PlanEntryRow
              key={entry.sourceGoal?.id ?? index}
              entry={entry}
              document={document}
              weekIndex={week.index}
              isAtLimit={isRoleAtGoalLimit(plan.plannedGoals, role.id)}
              onEdit={openGoal}
              onRemove={removeGoal}
            />
          ))}
          {entries.length === 0 && (
            <View className="pb-2.5 pt-1">
              <Notice tone="warning" icon="tip" message={translate('plan.noGoalsWarning')} />
            </View>
          )}
          {rolesOverLimit.includes(role) && (
            <View className="pb-2.5">
              <Notice
                tone="danger"
                icon="alert"
                message={translate('review.plan.overLimit', {
                  count: countExcessGoals(plan, role.id),
                })}
              />
            </View>
          )}
        </RoleCard>
      ))}
      <EarlyReviewNotice week={week} />
    </StepContent>
  );
}

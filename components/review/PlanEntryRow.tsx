import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countCompletions } from '@/domain/goalProgress';
import { isStoredGoal, type PlannedGoal, type ReviewPlanEntry } from '@/domain/reviewPlan';
import { getDraftOutcome, getReviewDraft } from '@/domain/reviews';
import type { AppDocument, Goal, NewGoal, ReviewOutcome } from '@/domain/schemas';
import { useActions } from '@/hooks/useAppState';
import { formatFraction } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

const SUMMARY_CLASS = 'min-h-touch grow basis-32 justify-center';

interface PlanEntryProps {
  entry: ReviewPlanEntry;
  document: AppDocument;
  /** The reviewed week. */
  weekIndex: number;
}

function getOutcome(document: AppDocument, weekIndex: number, goal: Goal): ReviewOutcome {
  return getDraftOutcome(document, getReviewDraft(document, weekIndex), goal) ?? 'partial';
}

/** Returns the result of the source goal, or else the target of the planned goal. */
function formatDetail({ entry, document, weekIndex }: PlanEntryProps): string {
  const { sourceGoal, plannedGoal } = entry;
  if (sourceGoal) {
    const outcome = translate(
      `review.plan.outcomes.${getOutcome(document, weekIndex, sourceGoal)}`,
    );
    const count = countCompletions(document, sourceGoal);
    return `${outcome} · ${formatFraction(count, sourceGoal.targetCount)}`;
  }
  const target = translate('goals.targetOption', { count: plannedGoal.targetCount });
  return isStoredGoal(plannedGoal) ? target : `${translate('review.plan.drafted')} · ${target}`;
}

interface PlanEntryActionProps extends PlanEntryProps {
  /** Whether the entry's role has no room for another goal. */
  isAtLimit: boolean;
  onRemove: (draftGoal: NewGoal) => Promise<unknown>;
}

function PlanEntryAction({
  entry: { sourceGoal, plannedGoal },
  document,
  weekIndex,
  isAtLimit,
  onRemove,
}: PlanEntryActionProps): ReactElement {
  const { copyGoalToDraft } = useActions();

  if (plannedGoal && isStoredGoal(plannedGoal)) {
    const label = translate(sourceGoal ? 'review.plan.added' : 'review.plan.stored');
    return <Badge tone="success" icon="calendarCheck" label={label} />;
  }
  if (plannedGoal) {
    const { title } = plannedGoal;
    const removeGoal = (): Promise<unknown> => onRemove(plannedGoal);
    return sourceGoal ? (
      <PillButton
        tone="success"
        icon="check"
        label={translate('review.plan.added')}
        aria-label={translate('review.plan.takeBackLabel', { title })}
        onPress={removeGoal}
      />
    ) : (
      <IconButton
        variant="plain"
        icon="close"
        label={translate('review.plan.removeLabel', { title })}
        onPress={removeGoal}
      />
    );
  }

  const isFinished = getOutcome(document, weekIndex, sourceGoal) === 'done';
  const action = translate(isFinished ? 'review.plan.repeat' : 'review.plan.copy');
  return (
    <PillButton
      tone={isAtLimit ? 'neutral' : 'primary'}
      icon={isFinished ? 'repeat' : 'arrowRight'}
      label={action}
      aria-label={translate('review.plan.actionLabel', { action, title: sourceGoal.title })}
      onPress={() => copyGoalToDraft({ weekIndex, goalId: sourceGoal.id })}
    />
  );
}

interface PlanEntryRowProps extends PlanEntryActionProps {
  onEdit: (goal: PlannedGoal) => void;
}

export function PlanEntryRow({ onEdit, ...entryProps }: PlanEntryRowProps): ReactElement {
  const { sourceGoal, plannedGoal } = entryProps.entry;
  const { title } = plannedGoal ? plannedGoal : sourceGoal;
  const detail = formatDetail(entryProps);

  const summary = (
    <>
      <Text variant="label">{title}</Text>
      <View className="flex-row items-center gap-1.5">
        <Text variant="caption" color="muted" className="shrink">
          {detail}
        </Text>
        {plannedGoal && <Icon name="edit" size={14} />}
      </View>
    </>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 pb-2.5">
      {plannedGoal ? (
        <Touchable
          aria-label={translate('review.plan.editLabel', { title, detail })}
          className={SUMMARY_CLASS}
          onPress={() => onEdit(plannedGoal)}
        >
          {summary}
        </Touchable>
      ) : (
        <View className={SUMMARY_CLASS}>{summary}</View>
      )}
      <PlanEntryAction {...entryProps} />
    </View>
  );
}

import { type ReactElement, type Ref, useState } from 'react';
import { View } from 'react-native';

import { GoalDays } from '@/components/goals/GoalDays';
import { OUTCOME_TONES } from '@/components/goals/OutcomeBadge';
import { RoleTile } from '@/components/roles/RoleTile';
import { Badge } from '@/components/ui/Badge';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countCompletions } from '@/domain/goalProgress';
import type { Goal, ReviewOutcome, Role } from '@/domain/schemas';
import type { Week } from '@/domain/weeks';
import { useActions, useAppState } from '@/hooks/useAppState';
import { formatFraction } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

const OUTCOMES: ReviewOutcome[] = ['done', 'partial', 'dropped'];

interface OutcomeRowProps {
  goal: Goal;
  role: Role;
  week: Week;
  outcome: ReviewOutcome | undefined;
  /** Shows an error while `outcome` is undefined. */
  isValidated: boolean;
  ref?: Ref<View>;
}

/** A goal's outcome choice. A tap on its title shows its days, to add a missed completion. */
export function OutcomeRow({
  goal,
  role,
  week,
  outcome,
  isValidated,
  ref,
}: OutcomeRowProps): ReactElement {
  const { updateReviewDraft } = useActions();
  const completedCount = useAppState((state) => countCompletions(state.document, goal));
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, targetCount } = goal;

  return (
    <View
      ref={ref}
      collapsable={false}
      testID={`review-goal-${goal.id}`}
      className="gap-1 pb-3.5 pt-1"
    >
      <Touchable
        aria-label={translate('review.lookBack.daysLabel', { title, completedCount, targetCount })}
        aria-expanded={isExpanded}
        className="flex-row items-center gap-2.5 py-1.5"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RoleTile role={role} size={28} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" className="shrink">
            {title}
          </Text>
          {role.archived && <Badge label={translate('common.archived')} />}
        </View>
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption" color="muted" isNumeric>
            {formatFraction(completedCount, targetCount)}
          </Text>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} />
        </View>
      </Touchable>
      {isExpanded && <GoalDays goal={goal} role={role} week={week} />}
      <SegmentedControl
        label={translate('review.lookBack.outcomeGroupLabel', { title })}
        value={outcome}
        segments={OUTCOMES.map((value) => ({
          value,
          label: translate(`goals.outcomes.${value}`),
          tone: OUTCOME_TONES[value],
        }))}
        onChange={(value) =>
          updateReviewDraft({ weekIndex: week.index, outcomes: { [goal.id]: value } })
        }
      />
      {isValidated && !outcome && (
        <FieldError message={translate('review.lookBack.outcomeRequired')} />
      )}
    </View>
  );
}

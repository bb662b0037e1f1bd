import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { StepContent } from '@/components/layout/StepContent';
import { EarlyReviewNotice } from '@/components/review/EarlyReviewNotice';
import { FooterError } from '@/components/review/FooterError';
import { OutcomeRow } from '@/components/review/OutcomeRow';
import { WeekResultCard } from '@/components/review/WeekResultCard';
import { AccentTile } from '@/components/ui/AccentTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { listGoalsInRoleOrder } from '@/domain/goals';
import { getWeekGoals } from '@/domain/lookups';
import { getDraftOutcome, getReviewDraft } from '@/domain/reviews';
import type { Week } from '@/domain/weeks';
import { useDocument, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useIsMotionReduced } from '@/providers/MotionProvider';

interface LookBackStepProps {
  week: Week;
  onContinue: () => Promise<void>;
}

export function LookBackStep({ week, onContinue }: LookBackStepProps): ReactElement {
  const document = useDocument();
  const today = useToday();
  const { formatWeekRange } = useFormatters();
  const isMotionReduced = useIsMotionReduced();
  const [isValidated, setIsValidated] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const firstUnmarkedRef = useRef<View>(null);

  const draft = getReviewDraft(document, week.index);
  const rows = listGoalsInRoleOrder(document, getWeekGoals(document, week.index)).map(
    ({ role, goal }) => ({ role, goal, outcome: getDraftOutcome(document, draft, goal) }),
  );
  const unmarkedRows = rows.filter((row) => !row.outcome);

  function showUnmarkedGoals(): void {
    setIsValidated(true);
    if (!contentRef.current) return;
    firstUnmarkedRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }

  return (
    <StepContent
      scrollRef={scrollRef}
      title={translate('review.lookBack.title')}
      subtitle={formatWeekRange(week, today)}
      footer={
        <>
          {isValidated && unmarkedRows.length > 0 && (
            <FooterError
              message={translate('review.lookBack.unmarked', { count: unmarkedRows.length })}
            />
          )}
          <Button
            label={translate('common.continue')}
            onPress={unmarkedRows.length > 0 ? showUnmarkedGoals : onContinue}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} className="gap-3">
        <EarlyReviewNotice week={week} />
        <WeekResultCard weekIndex={week.index} />
        {rows.length === 0 ? (
          <Card className="py-1">
            <ListRow
              leading={<AccentTile icon="plan" accent="blue" size={40} />}
              title={translate('common.noGoals')}
              subtitle={translate('review.lookBack.noGoalsMessage')}
            />
          </Card>
        ) : (
          <>
            <SectionHeader
              title={translate('review.lookBack.goalsTitle')}
              detail={translate('review.lookBack.markedCount', {
                markedCount: rows.length - unmarkedRows.length,
                goalCount: rows.length,
              })}
            />
            <Text variant="caption" font="regular" color="muted" className="-mt-1.5 px-1">
              {translate('review.lookBack.goalsHint')}
            </Text>
            <Card className="py-0.5">
              <DividedList>
                {rows.map((row) => (
                  <OutcomeRow
                    key={row.goal.id}
                    ref={row === unmarkedRows[0] ? firstUnmarkedRef : undefined}
                    week={week}
                    isValidated={isValidated}
                    {...row}
                  />
                ))}
              </DividedList>
            </Card>
          </>
        )}
      </View>
    </StepContent>
  );
}

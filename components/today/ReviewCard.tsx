import type { ReactElement } from 'react';

import { openReview } from '@/components/layout/navigation';
import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { findReviewDraft } from '@/domain/reviews';
import { findDueReviewWeek } from '@/domain/reviewSchedule';
import { useAppState, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function ReviewCard(): ReactElement | null {
  const today = useToday();
  const week = useAppState(({ document }) => findDueReviewWeek(document, today));
  const hasDraft = useAppState(
    ({ document }) => week !== undefined && findReviewDraft(document, week.index) !== undefined,
  );
  if (!week) return null;

  return (
    <Card>
      <ListRow
        testID="today-review"
        leading={<AccentTile icon="review" accent="violet" size={40} />}
        title={translate(
          week.endDate < today ? 'today.review.lastWeek' : 'today.review.currentWeek',
        )}
        subtitle={translate(hasDraft ? 'today.review.resume' : 'today.review.start')}
        onPress={() => openReview(week)}
      />
    </Card>
  );
}

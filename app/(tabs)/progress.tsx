import type { ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';
import { ActivitySection } from '@/components/progress/ActivitySection';
import { ComparisonSection } from '@/components/progress/ComparisonSection';
import { JournalLink } from '@/components/progress/JournalLink';
import { MilestoneSection } from '@/components/progress/MilestoneSection';
import { RoleHealthSection } from '@/components/progress/RoleHealthSection';
import { StreakCards } from '@/components/progress/StreakCards';
import { ReviewWeekButton } from '@/components/review/ReviewWeekButton';
import { findReview } from '@/domain/lookups';
import { getDefaultReviewWeek } from '@/domain/reviewSchedule';
import { useToday } from '@/hooks/useAppState';
import { useFocusedDocument } from '@/hooks/useFocusedDocument';
import { translate } from '@/i18n/translate';

export default function ProgressScreen(): ReactElement {
  // The sections take the document as a prop, so none of them renders while the tab is hidden.
  const document = useFocusedDocument();
  const reviewWeek = getDefaultReviewWeek(document, useToday());

  return (
    <TabScreen
      title={translate('common.tabs.progress')}
      accessory={!findReview(document, reviewWeek.index) && <ReviewWeekButton week={reviewWeek} />}
    >
      <StreakCards document={document} />
      <ActivitySection document={document} />
      <RoleHealthSection document={document} />
      <ComparisonSection document={document} />
      <JournalLink reviewCount={document.reviews.length} />
      <MilestoneSection document={document} />
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { JournalList } from '@/components/journal/JournalList';
import { openReview } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getDefaultReviewWeek } from '@/domain/reviewSchedule';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export default function JournalScreen(): ReactElement {
  const reviews = useAppState((state) => state.document.reviews);
  const reviewWeek = useAppState((state) => getDefaultReviewWeek(state.document, state.today));

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen>
        <ScreenHeader title={translate('journal.title')} />
        {reviews.length > 0 ? (
          <JournalList reviews={reviews} />
        ) : (
          <ScrollContent>
            <EmptyState
              icon="journal"
              title={translate('journal.empty.title')}
              message={translate('journal.empty.message')}
            >
              <Button
                label={translate('common.reviewWeek')}
                onPress={() => openReview(reviewWeek)}
              />
            </EmptyState>
          </ScrollContent>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

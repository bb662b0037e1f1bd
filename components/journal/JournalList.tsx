import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JournalCard } from '@/components/journal/JournalCard';
import { JournalSearchField } from '@/components/journal/JournalSearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { searchReviews } from '@/domain/journal';
import type { Review } from '@/domain/schemas';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { translate } from '@/i18n/translate';

export function JournalList({ reviews }: { reviews: Review[] }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  // Typing does not wait for the list to render.
  const appliedQuery = useDeferredValue(query.trim());
  const matches = searchReviews(reviews, appliedQuery);
  const isSearching = appliedQuery !== '';
  const countLabel = translate(isSearching ? 'journal.matchCount' : 'journal.reviewCount', {
    count: matches.length,
  });
  useAnnouncement(isSearching ? countLabel : undefined);

  return (
    <>
      <JournalSearchField query={query} onChange={setQuery} />
      <FlashList
        // A new list starts at the top. FlashList also throws on a late layout of a removed row.
        key={appliedQuery}
        data={matches}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <JournalCard review={item} />}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 12 }}
        ListHeaderComponent={
          matches.length > 0 ? (
            <Text variant="caption" color="muted" className="px-1 pb-2">
              {countLabel}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={translate('journal.noResults.title')}
            message={translate('journal.noResults.message')}
          />
        }
      />
    </>
  );
}

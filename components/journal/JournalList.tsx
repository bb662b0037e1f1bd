import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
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
  const listRef = useRef<FlashListRef<Review>>(null);
  const [query, setQuery] = useState('');
  // Typing does not wait for the list to render.
  const appliedQuery = useDeferredValue(query.trim());
  const matches = searchReviews(reviews, appliedQuery);
  const isSearching = appliedQuery !== '';
  const countLabel = translate(isSearching ? 'journal.matchCount' : 'journal.reviewCount', {
    count: matches.length,
  });
  useAnnouncement(isSearching ? countLabel : undefined);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <JournalSearchField query={query} onChange={changeQuery} />
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <JournalCard review={item} />}
        // The default follows the first visible item, but new results start at the top.
        maintainVisibleContentPosition={{ disabled: true }}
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

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { translate } from '@/i18n/translate';

export function JournalLink({ reviewCount }: { reviewCount: number }): ReactElement {
  return (
    <Card>
      <ListRow
        title={translate('progress.journal.title')}
        subtitle={
          reviewCount > 0
            ? translate('journal.reviewCount', { count: reviewCount })
            : translate('progress.journal.empty')
        }
        leading={<AccentTile icon="journal" accent="indigo" />}
        onPress={() => router.navigate('/journal')}
      />
    </Card>
  );
}

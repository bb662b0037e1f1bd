import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { StatementCard } from '@/components/purpose/StatementCard';
import { StatementPrompts } from '@/components/purpose/StatementPrompts';
import { StatementSheet } from '@/components/purpose/StatementSheet';
import { StatementVersionRow } from '@/components/purpose/StatementVersionRow';
import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { findCurrentStatement, getEarlierStatements } from '@/domain/statements';
import { useAppState } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

function EmptyHistoryCard(): ReactElement {
  return (
    <Card className="flex-row items-center gap-3 py-3.5">
      <AccentTile icon="history" accent="blue" />
      <Text color="muted" className="flex-1">
        {translate('purpose.history.empty')}
      </Text>
    </Card>
  );
}

export default function PurposeScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const openOverlay = useOpenOverlay();
  const hasStatement = useAppState((state) => findCurrentStatement(state.document) !== undefined);
  const earlierStatements = useAppState((state) => getEarlierStatements(state.document));
  const hasHistory = hasStatement || earlierStatements.length > 0;

  const editButton = (
    <IconButton
      icon="edit"
      label={translate('purpose.edit')}
      onPress={() => openOverlay(<StatementSheet />)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={translate('purpose.title')} actions={hasStatement && editButton} />
      <FlashList
        tabIndex={0}
        data={earlierStatements}
        keyExtractor={(statement) => statement.id}
        renderItem={({ item }) => <StatementVersionRow statement={item} />}
        // The default anchors the first row, which would scroll a longer statement out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 24 }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <StatementCard />
            {hasHistory ? (
              <SectionHeader title={translate('purpose.history.title')} />
            ) : (
              <StatementPrompts />
            )}
          </View>
        }
        ListEmptyComponent={hasHistory ? <EmptyHistoryCard /> : null}
      />
    </Screen>
  );
}

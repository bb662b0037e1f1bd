import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatementVersionSheet } from '@/components/purpose/StatementVersionSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTimestampDate } from '@/domain/dates';
import type { Statement } from '@/domain/schemas';
import { useFormatters } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';

export function StatementVersionRow({ statement }: { statement: Statement }): ReactElement {
  const openOverlay = useOpenOverlay();
  const { formatDate } = useFormatters();
  return (
    <Card className="mb-2">
      <Touchable
        testID={`statement-version-${statement.id}`}
        className="flex-row items-center gap-3 py-3.5"
        onPress={() => openOverlay(<StatementVersionSheet statement={statement} />)}
      >
        <View className="flex-1 gap-1">
          <Text variant="caption" color="muted">
            {formatDate(getTimestampDate(statement.createdAt), 'full')}
          </Text>
          <Text font="serif" numberOfLines={3}>
            {statement.text}
          </Text>
        </View>
        <Icon name="chevronRight" />
      </Touchable>
    </Card>
  );
}

import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { FailureNotice } from '@/components/backup/FailureNotice';
import { ImportDialog } from '@/components/backup/ImportDialog';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { AccentTile } from '@/components/ui/AccentTile';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Snapshot } from '@/domain/backup/snapshots';
import { getTimestampDate, toLocalTime } from '@/domain/dates';
import { useActions, useFormatters } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

function SnapshotRow({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const { fileName, kind, createdAt } = snapshot;
  const { snapshotFiles } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const openOverlay = useOpenOverlay();
  return (
    <ListRow
      title={formatDate(getTimestampDate(createdAt), 'weekdayDayMonth')}
      subtitle={translate(`backup.snapshots.${kind}`, {
        time: formatTime(toLocalTime(new Date(createdAt))),
      })}
      leading={
        kind === 'daily' ? (
          <AccentTile icon="history" accent="violet" />
        ) : (
          <AccentTile icon="import" accent="cyan" />
        )
      }
      onPress={() =>
        openOverlay(<ImportDialog file={snapshotFiles.open(fileName)} source="snapshot" />)
      }
    />
  );
}

function SnapshotList({ snapshots }: { snapshots: Snapshot[] }): ReactElement {
  if (snapshots.length === 0) {
    return <Notice icon="info" tone="primary" message={translate('backup.snapshots.empty')} />;
  }
  return (
    <View className="-mt-2">
      <DividedList>
        {snapshots.map((snapshot) => (
          <SnapshotRow key={snapshot.fileName} snapshot={snapshot} />
        ))}
      </DividedList>
    </View>
  );
}

export function SnapshotSheet(): ReactElement {
  const controller = useSheet();
  const { listSnapshots } = useActions();
  const [snapshots, setSnapshots] = useState<Snapshot[] | 'loading' | 'failed'>('loading');

  useEffect(() => {
    listSnapshots().then(setSnapshots, () => setSnapshots('failed'));
  }, [listSnapshots]);

  return (
    <Sheet controller={controller} title={translate('backup.snapshots.title')}>
      <Text color="muted">{translate('backup.snapshots.message')}</Text>
      {snapshots === 'failed' && <FailureNotice message={translate('backup.snapshots.failed')} />}
      {Array.isArray(snapshots) && <SnapshotList snapshots={snapshots} />}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EraseRow } from '@/components/backup/EraseRow';
import { SaveToDirectoryRow } from '@/components/backup/SaveToDirectoryRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { RestoreSection } from '@/components/recovery/RestoreSection';
import { AccentTile } from '@/components/ui/AccentTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useActions } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

/** Shown when the stored document cannot be loaded. Nothing is written until the user chooses. */
export function RecoveryScreen(): ReactElement {
  const { backupDirectoryAccess } = useServices();
  const { loadDocument, shareExport } = useActions();

  return (
    <Screen>
      <ScrollContent>
        <View className="items-center gap-2 px-2 pb-2 pt-8">
          <AccentTile icon="alert" accent="amber" size={72} />
          <Text role="heading" variant="title" className="mt-2 text-center">
            {translate('backup.recovery.title')}
          </Text>
          <Text color="muted" className="text-center">
            {translate('backup.recovery.message')}
          </Text>
        </View>
        <Button label={translate('common.tryAgain')} onPress={loadDocument} />

        <RestoreSection />

        <SectionHeader title={translate('backup.recovery.rescueSection')} />
        <Card>
          <DividedList>
            <ListRow
              title={translate('backup.recovery.share')}
              subtitle={translate('backup.recovery.shareDetail')}
              leading={<AccentTile icon="export" accent="green" />}
              onPress={shareExport}
            />
            {backupDirectoryAccess && <SaveToDirectoryRow />}
          </DividedList>
        </Card>
        <Card>
          <EraseRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

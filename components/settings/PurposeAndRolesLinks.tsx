import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getActiveRoles } from '@/domain/lookups';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function PurposeAndRolesLinks(): ReactElement {
  const roleCount = useAppState((state) => getActiveRoles(state.document).length);
  return (
    <Card>
      <DividedList>
        <ListRow
          title={translate('settings.purpose')}
          leading={<AccentTile icon="purpose" accent="blue" />}
          onPress={() => router.navigate('/purpose')}
        />
        <ListRow
          title={translate('settings.roles')}
          leading={<AccentTile icon="roles" accent="pink" />}
          trailing={
            <Text color="muted" isNumeric>
              {roleCount}
            </Text>
          }
          onPress={() => router.navigate('/roles')}
        />
      </DividedList>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DividedList } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import type { AppDocument } from '@/domain/schemas';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

const COUNTED_COLLECTIONS = ['roles', 'goals', 'completions', 'reviews', 'statements'] as const;

/** A table of the record counts of `document`. */
export function BackupContents({ document }: { document: AppDocument }): ReactElement {
  const languageTag = useAppState((state) => state.regionalSettings.languageTag);
  const numberFormat = new Intl.NumberFormat(languageTag);

  return (
    <View className="rounded-input bg-surfaceVariant px-3.5">
      <DividedList>
        {COUNTED_COLLECTIONS.map((name) => (
          <View
            key={name}
            accessible
            testID={`backup-count-${name}`}
            className="flex-row items-center justify-between gap-3 py-2"
          >
            <Text color="muted" className="shrink">
              {translate(`backup.import.${name}`)}
            </Text>
            <Text font="semibold" isNumeric>
              {numberFormat.format(document[name].length)}
            </Text>
          </View>
        ))}
      </DividedList>
    </View>
  );
}

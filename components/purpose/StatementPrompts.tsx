import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { translate } from '@/i18n/translate';

const PROMPTS = [
  { key: 'people', icon: 'partner', accent: 'pink' },
  { key: 'energy', icon: 'clock', accent: 'amber' },
  { key: 'legacy', icon: 'flag', accent: 'violet' },
] as const;

/** Questions for a user who has no statement yet. */
export function StatementPrompts(): ReactElement {
  return (
    <>
      <SectionHeader title={translate('purpose.prompts.title')} />
      <Card>
        <DividedList>
          {PROMPTS.map(({ key, icon, accent }) => (
            <View key={key} className="flex-row items-center gap-3 py-3">
              <AccentTile icon={icon} accent={accent} />
              <Text className="flex-1">{translate(`purpose.prompts.${key}`)}</Text>
            </View>
          ))}
        </DividedList>
      </Card>
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findCurrentStatement } from '@/domain/statements';
import { getFirstSentence } from '@/domain/text';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** The statement's first sentence, or an invitation to write one. Opens Purpose. */
export function StatementLink(): ReactElement {
  const statement = useAppState((state) => findCurrentStatement(state.document));
  const text = statement ? getFirstSentence(statement.text) : translate('today.writePurpose');
  return (
    <Touchable
      testID="today-statement"
      aria-label={statement ? translate('today.openPurpose', { text }) : text}
      className="flex-row items-center gap-2 py-4 pl-4 pr-3"
      onPress={() => router.navigate('/purpose')}
    >
      <Text variant="quote" color="onGradient" numberOfLines={2} className="flex-1">
        {text}
      </Text>
      <Icon name={statement ? 'chevronRight' : 'edit'} color="onGradient" />
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatementSheet } from '@/components/purpose/StatementSheet';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTimestampDate } from '@/domain/dates';
import type { Statement } from '@/domain/schemas';
import { findCurrentStatement } from '@/domain/statements';
import { useAppState, useFormatters } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

/** A longer statement uses the smaller type, so that it stays near one screen high. */
const MAX_LARGE_TEXT_LENGTH = 240;

function StatementQuote({ statement }: { statement: Statement }): ReactElement {
  const { formatDate } = useFormatters();
  const date = formatDate(getTimestampDate(statement.createdAt), 'full');
  return (
    <>
      <Text
        testID="statement-text"
        variant={statement.text.length > MAX_LARGE_TEXT_LENGTH ? 'quote' : 'quoteLarge'}
        color="onGradient"
      >
        {statement.text}
      </Text>
      <Text variant="caption" color="onGradient" className="mt-3">
        {translate('purpose.since', { date })}
      </Text>
    </>
  );
}

function StatementInvitation(): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <>
      <Text variant="quoteLarge" color="onGradient">
        {translate('purpose.empty.title')}
      </Text>
      <Text color="onGradient" className="mt-1">
        {translate('purpose.empty.message')}
      </Text>
      <Touchable
        aria-label={translate('purpose.write')}
        className="mt-4 max-w-full flex-row items-center gap-2 self-start rounded-button bg-onGradient px-4 py-2"
        onPress={() => openOverlay(<StatementSheet />)}
      >
        <Icon name="edit" size={18} color="gradientStart" />
        <Text font="semibold" color="gradientStart" className="shrink">
          {translate('purpose.write')}
        </Text>
      </Touchable>
    </>
  );
}

/** The current statement, or an invitation to write one. */
export function StatementCard(): ReactElement {
  const statement = useAppState((state) => findCurrentStatement(state.document));
  return (
    <GradientCard className="px-6 pb-6 pt-4">
      <View className="-ml-2 opacity-60">
        <Icon name="quote" size={40} color="onGradient" />
      </View>
      {statement ? <StatementQuote statement={statement} /> : <StatementInvitation />}
    </GradientCard>
  );
}

import type { ReactElement } from 'react';

import { AccentTile } from '@/components/ui/AccentTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useRepeatLastWeek } from '@/hooks/useRepeatLastWeek';
import { translate } from '@/i18n/translate';

export function RepeatWeekCard({ weekIndex }: { weekIndex: number }): ReactElement | null {
  const { goalCount, repeatLastWeek } = useRepeatLastWeek(weekIndex);
  if (goalCount === 0) return null;
  return (
    <Card className="pb-4 pt-1">
      <ListRow
        leading={<AccentTile icon="repeat" accent="blue" size={40} />}
        title={translate('plan.repeat.title')}
        subtitle={translate('plan.repeat.message', { count: goalCount })}
      />
      <Button label={translate('plan.repeat.action')} onPress={repeatLastWeek} />
    </Card>
  );
}

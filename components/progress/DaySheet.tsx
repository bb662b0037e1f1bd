import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { RoleTile } from '@/components/roles/RoleTile';
import { AccentTile } from '@/components/ui/AccentTile';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { addCalendarDays, type LocalDate } from '@/domain/dates';
import { getGoalsCompletedOn } from '@/domain/heatmap';
import type { Goal, Role } from '@/domain/schemas';
import { useDocument, useFormatters, useToday } from '@/hooks/useAppState';
import { useRoleColor } from '@/hooks/useRoleColor';
import { translate } from '@/i18n/translate';

/** Fits three rows. */
const INITIAL_LIST_HEIGHT = 194;

function CompletionRow({ goal, role }: { goal: Goal; role: Role }): ReactElement {
  return (
    <ListRow
      title={goal.title}
      subtitle={role.archived ? `${role.name} · ${translate('common.archived')}` : role.name}
      leading={<RoleTile role={role} />}
      trailing={<Icon name="checkCircle" size={22} customColor={useRoleColor(role)} />}
    />
  );
}

function EmptyDay({ isToday }: { isToday: boolean }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3">
      <AccentTile icon={isToday ? 'sun' : 'calendar'} accent="blue" size={56} />
      <Text color="muted" className="text-center">
        {translate(isToday ? 'progress.day.emptyToday' : 'progress.day.emptyPast')}
      </Text>
    </View>
  );
}

/** Lists one day's completions, with arrows to the neighboring days. */
export function DaySheet({ initialDate }: { initialDate: LocalDate }): ReactElement {
  const sheet = useSheet();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { height: windowHeight } = useWindowDimensions();
  const [date, setDate] = useState(initialDate);
  // The sheet never shrinks, or the next tap on an arrow would land on the backdrop and close it.
  const [minListHeight, setMinListHeight] = useState(INITIAL_LIST_HEIGHT);
  const entries = getGoalsCompletedOn(useDocument(), date);
  const title = formatDate(date, 'weekdayDayMonth');

  const header = (
    <View className="-mb-2 flex-row items-center gap-2">
      <IconButton
        icon="chevronLeft"
        label={translate('progress.day.previous')}
        onPress={() => setDate(addCalendarDays(date, -1))}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {entries.length > 0
            ? translate('progress.completionCount', { count: entries.length })
            : translate('progress.day.noCompletions')}
        </Text>
      </View>
      <IconButton
        icon="chevronRight"
        label={translate('progress.day.next')}
        disabled={date >= today}
        onPress={() => setDate(addCalendarDays(date, 1))}
      />
    </View>
  );

  return (
    <Sheet controller={sheet} title={title} header={header}>
      <View
        style={{ minHeight: Math.min(minListHeight, windowHeight) }}
        onLayout={({ nativeEvent }) => setMinListHeight(Math.floor(nativeEvent.layout.height))}
      >
        <DividedList>
          {entries.map(({ goal, role }) => (
            <CompletionRow key={goal.id} goal={goal} role={role} />
          ))}
        </DividedList>
        {entries.length === 0 && <EmptyDay isToday={date === today} />}
      </View>
      <Button variant="secondary" label={translate('common.close')} onPress={sheet.close} />
    </Sheet>
  );
}

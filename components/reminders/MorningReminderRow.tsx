import type { ReactElement } from 'react';

import { ReminderSwitchRow } from '@/components/reminders/ReminderSwitchRow';
import { ReminderTimeRow } from '@/components/reminders/ReminderTimeRow';
import { AccentTile } from '@/components/ui/AccentTile';
import { useAppState, useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

interface MorningReminderRowProps {
  /** Hides the time picker while the reminder is off. */
  isCollapsible?: boolean;
}

/** The morning reminder's switch and time picker, for use inside a `Card`. */
export function MorningReminderRow({
  isCollapsible = false,
}: MorningReminderRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const { morningOn, morningTime } = useAppState((state) => state.document.reminders);

  return (
    <>
      <ReminderSwitchRow
        kind="morning"
        subtitle={translate('reminders.morning.schedule', { time: formatTime(morningTime) })}
        leading={<AccentTile icon="sun" accent="amber" />}
      />
      {(morningOn || !isCollapsible) && <ReminderTimeRow kind="morning" />}
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import type { ReminderKind } from '@/domain/reminder';
import { useActions, useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

interface ReminderSwitchRowProps {
  kind: ReminderKind;
  subtitle: string;
  leading: ReactNode;
}

export function ReminderSwitchRow({
  kind,
  subtitle,
  leading,
}: ReminderSwitchRowProps): ReactElement {
  const { enableReminder, updateReminderSettings } = useActions();
  const isOn = useAppState((state) => state.document.reminders[`${kind}On`]);
  const title = translate(`reminders.${kind}.title`);

  function toggleReminder(): Promise<unknown> {
    return isOn ? updateReminderSettings({ [`${kind}On`]: false }) : enableReminder(kind);
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={<Switch label={title} isOn={isOn} onChange={toggleReminder} />}
    />
  );
}

export const settings = {
  purpose: 'Purpose',
  roles: 'Roles',
  reminders: 'Reminders',
  preferences: 'Preferences',
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  weekStart: {
    label: 'Week starts on',
    mon: 'Monday',
    sun: 'Sunday',
    pending: 'From %{date}',
    thisWeekEnds: 'This week ends on %{date}.',
    nextWeekEnds: 'Next week ends on %{date}.',
    change: {
      title: 'Start weeks on %{day}?',
      message: '%{weekEnd} From then on, weeks start on %{day}.',
      confirm: 'Start on %{day}',
    },
    cancellation: {
      title: 'Keep starting on %{day}?',
      message: 'Your last change hasn’t taken effect yet, so this undoes it. %{weekEnd}',
      confirm: 'Keep %{day}',
    },
    overflow: {
      one: 'With only %{dayCount} days, this goal’s target no longer fits:',
      other: 'With only %{dayCount} days, these goals’ targets no longer fit:',
    },
  },
  version: 'Weekstone %{version}',
  privacy:
    'Your purpose, roles, goals and reviews stay on this phone. There is no account, and nothing leaves it unless you save a backup.',
};

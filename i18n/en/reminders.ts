const MORNING_TITLE = 'Good morning';

export const reminders = {
  channelName: 'Reminders',
  time: 'Time',
  morning: {
    title: 'Morning reminder',
    schedule: 'Every day at %{time}',
    timeLabel: 'Morning reminder time',
  },
  review: {
    title: 'Review reminder',
    schedule: 'Every %{weekday} at %{time}',
    timeLabel: 'Review reminder time',
    dayLabel: 'Review reminder day',
  },
  permission: {
    message: 'Notifications are off in system settings',
    openSettings: 'Open settings',
    allow: 'Allow notifications',
    openSettingsFailed: 'Couldn’t open settings. Find Weekstone in your phone’s Settings app.',
  },
  notifications: {
    goalsLeft: {
      title: MORNING_TITLE,
      body: {
        one: 'Today: 1 goal to move forward',
        other: 'Today: %{count} goals to move forward',
      },
    },
    planWeek: { title: MORNING_TITLE, body: 'Plan your week' },
    weekComplete: { title: MORNING_TITLE, body: 'All of this week’s goals are done' },
    lastMorning: { title: MORNING_TITLE, body: 'Open Weekstone to keep your reminders coming' },
    review: { title: 'Weekly review', body: 'Look back on your week and plan the next one' },
  },
};

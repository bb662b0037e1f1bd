export const reminders = { channelName: 'Reminders' };

export const today = {
  streak: { one: 'Daily streak: 1 day', other: 'Daily streak: %{count} days' },
  openPurpose: 'Your purpose: %{text}',
  writePurpose: 'What matters most to you? Write your purpose.',
  weekProgress: {
    one: '%{completedCount} of 1 check-in this week',
    other: '%{completedCount} of %{count} check-ins this week',
  },
  activeDays: {
    one: 'Checked in on 1 day this week',
    other: 'Checked in on %{count} days this week',
  },
  focus: {
    weekComplete: 'Every goal reached this week',
    plannedAndDue: '%{count} planned for today · %{dueCount} due',
    planned: '%{count} planned for today',
    due: '%{count} due today',
    open: { one: '1 goal to move forward', other: '%{count} goals to move forward' },
    dayComplete: 'All done for today',
    restDay: 'Nothing planned for today',
  },
  dueBadge: 'Due today',
  plannedBadge: 'Planned today',
  checkLabel: '%{title}, %{completedCount} of %{targetCount}',
  undoAction: 'Undo today’s check-in',
  alreadyChecked: 'Already checked in today',
  checkRemoved: 'Check-in removed',
  empty: {
    title: 'A fresh week',
    message: 'Choose one or two things that matter for each of your roles.',
    action: 'Plan your week',
  },
  closed: {
    title: 'This week is closed',
    message: 'You’ve reviewed it. Next week is ready to plan.',
    action: 'Plan next week',
  },
  review: {
    currentWeek: 'Look back on this week',
    lastWeek: 'Look back on last week',
    start: 'Four short steps, then plan ahead',
    resume: 'Pick up where you left off',
  },
};

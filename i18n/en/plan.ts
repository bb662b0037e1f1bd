export const plan = {
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  weeksAgo: '%{count} weeks ago',
  weeksAhead: 'In %{count} weeks',
  backToThisWeek: 'Back to this week',
  noGoalsWarning: 'Nothing here yet. One small step is enough.',
  noGoalsPast: 'No goals that week.',
  copiedBadge: 'Copied',
  dayLabel: '%{title}, %{date}',
  plannedDayLabel: '%{title}, %{date}, planned',
  intendedChange: 'You wanted to change',
  repeat: {
    title: 'Start from your last plan',
    message: {
      one: 'Bring over 1 goal, then adjust it.',
      other: 'Bring over %{count} goals, then adjust them.',
    },
    action: 'Repeat last week',
    done: { one: '1 goal added', other: '%{count} goals added' },
  },
  reviewed: {
    title: 'Reviewed on %{day}',
    closed: 'This week is closed',
    running: 'The plan is closed. You can still check in on Today.',
    wentWell: 'What went well',
    toChange: 'What to change',
    reopen: 'Reopen week',
    reopenTitle: 'Reopen this week?',
    reopenMessage:
      'Your review becomes a draft again, with everything you wrote. Next week’s goals stay.',
  },
};

export const milestones = {
  title: 'Milestones',
  progress: '%{value} of %{total}',
  bestProgress: 'Best %{value} of %{total}',
  earnedLabel: '%{title}, earned on %{detail}',
  lockedLabel: '%{title}, locked, %{detail}',
  noneEarned: 'Complete one goal to earn your first medal.',
  overline: 'Milestone',
  dismiss: 'Keep going',
  items: {
    first_goal: {
      title: 'First goal',
      message: 'You chose something that matters and saw it through.',
    },
    first_review: {
      title: 'First review',
      message: 'You paused to look back. That’s how weeks get better.',
    },
    daily_streak_7: {
      title: '7-day streak',
      message: 'Seven days in a row, you made time for what matters.',
    },
    daily_streak_30: {
      title: '30-day streak',
      message: 'A month of showing up, one day at a time.',
    },
    daily_streak_100: {
      title: '100-day streak',
      message: 'A hundred days in a row. This is simply how you live now.',
    },
    weekly_streak_4: {
      title: '4-week streak',
      message: 'Four weeks planned, lived and reviewed. You’ve found a rhythm.',
    },
    weekly_streak_12: {
      title: '12-week streak',
      message: 'A whole season of weeks that followed your plan.',
    },
    weekly_streak_52: {
      title: '52-week streak',
      message: 'A full year of putting the big things first.',
    },
    goals_10: { title: '10 goals', message: 'Ten promises to yourself, all kept.' },
    goals_50: { title: '50 goals', message: 'Fifty goals completed. Small steps add up.' },
    goals_250: { title: '250 goals', message: 'Stone by stone, look at what you’ve built.' },
  },
};

// No-break spaces keep the last word of a title from wrapping alone.
export const onboarding = {
  skip: 'Skip for now',
  introduction: {
    title: 'Make room for what\u00A0matters',
    subtitle: 'Weekstone turns your purpose into a few small steps each week.',
    purpose: { title: 'Start with your purpose', detail: 'A few lines on who you want to be' },
    roles: { title: 'Name your roles', detail: 'One or two goals for each, every week' },
    completions: {
      title: 'Check in, then look back',
      detail: 'A tap a day and a short weekly review',
    },
    privacy: 'No account. Everything stays on your phone.',
    start: 'Get started',
    restore: 'Restore from a backup',
  },
  statement: {
    title: 'What matters most to\u00A0you?',
    subtitle: 'Write a few lines to steer by. You can change them anytime.',
    unchanged: 'Left empty, your saved purpose stays as it is.',
  },
  roles: {
    title: 'Who are you in your\u00A0life?',
    subtitle:
      'Pick the roles you want to give time to. Tap one you have picked to make it your own.',
    emptyTitle: 'No roles yet',
    emptyMessage: 'Pick at least one below',
    suggestions: 'Suggestions',
    addLabel: 'Add %{roleName}',
    removeLabel: 'Remove %{roleName}',
    custom: 'Your own',
    limit: 'That’s all %{maxRoleCount} roles. You can swap them later in Settings.',
  },
  goals: {
    title: 'What will you do this\u00A0week?',
    subtitle: 'One or two small goals for each role. Tap an idea, or add your own.',
    empty: 'No goals yet',
    reviewed: 'You’ve reviewed this week, so its plan is closed.',
    schedule: { one: 'Once this week', other: 'On %{count} days this week' },
  },
  reminder: {
    title: 'Start each day with\u00A0a\u00A0nudge',
    subtitle: 'One quiet reminder in the morning, at a time that suits you.',
    previewLabel: 'Example reminder: %{text}',
    privacy: 'Your goals and purpose never appear in it.',
    enable: 'Turn on and finish',
    decline: 'Finish without a reminder',
    finish: 'Finish',
  },
};

export const purpose = {
  title: 'Purpose',
  edit: 'Edit purpose',
  write: 'Write your purpose',
  since: 'Since %{date}',
  empty: {
    title: 'What matters most to you?',
    message: 'A few lines are enough. The first one greets you on Today.',
  },
  sheet: { title: 'Your purpose', versionHint: 'Your current wording stays in Earlier versions.' },
  fieldLabel: 'In your own words',
  placeholder: 'I want to live so that…',
  starters: {
    title: 'Tap to start a sentence',
    person: 'I want to be someone who',
    time: 'I make time for',
    best: 'I am at my best when',
  },
  prompts: {
    title: 'Not sure where to begin?',
    people: 'Who do you want to show up for?',
    energy: 'What would you do with one more free hour a day?',
    legacy: 'What do you hope people say about you in ten years?',
  },
  history: {
    title: 'Earlier versions',
    empty: 'When you change your purpose, the earlier wording is kept here.',
    versionTitle: 'Earlier version',
    written: 'Written %{date}',
    restore: 'Restore this version',
    restored: 'Purpose restored',
  },
};

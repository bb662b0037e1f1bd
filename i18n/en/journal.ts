export const journal = {
  title: 'Journal',
  searchLabel: 'Search your reflections',
  clearSearch: 'Clear search',
  reviewCount: { one: '1 review', other: '%{count} reviews' },
  matchCount: { one: '1 review found', other: '%{count} reviews found' },
  openHint: 'Opens this week in Week Plan',
  empty: {
    title: 'Your journal starts here',
    message: 'Each weekly review is kept here, so you can look back on what worked.',
  },
  noResults: {
    title: 'Nothing found',
    message: 'None of your reflections mention that. Try fewer or different words.',
  },
};

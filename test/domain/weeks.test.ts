import {
  countWeekDays,
  getOrderedWeekdays,
  getWeekDates,
  getWeekIndex,
  getWeekOfDate,
  getWeekOfRecord,
  isDateInWeek,
} from '@/domain/weeks';

const MONDAY_START = { weekStart: 'mon' };

describe('getWeekOfDate', () => {
  it.each([
    ['mon', '2027-01-11', '2027-01-11', '2027-01-17'],
    ['mon', '2027-01-17', '2027-01-11', '2027-01-17'],
    ['mon', '2027-01-18', '2027-01-18', '2027-01-24'],
    ['sun', '2027-01-10', '2027-01-10', '2027-01-16'],
    ['sun', '2027-01-16', '2027-01-10', '2027-01-16'],
    ['sun', '2027-01-17', '2027-01-17', '2027-01-23'],
    ['mon', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['mon', '2027-03-28', '2027-03-22', '2027-03-28'],
    ['sun', '2027-09-05', '2027-09-05', '2027-09-11'],
    ['sun', '2027-11-07', '2027-11-07', '2027-11-13'],
    ['mon', '2028-02-29', '2028-02-28', '2028-03-05'],
    ['sun', '1999-12-31', '1999-12-26', '2000-01-01'],
  ])(
    'with weekStart=%s puts %s in the week from %s to %s',
    (weekStart, date, startDate, endDate) => {
      expect(getWeekOfDate({ weekStart }, date)).toMatchObject({ startDate, endDate });
    },
  );
});

describe('getWeekIndex', () => {
  it('is consecutive across week 53', () => {
    const firstIndex = getWeekIndex('2026-12-21');
    expect(['2026-12-28', '2027-01-04'].map(getWeekIndex)).toEqual([
      firstIndex + 1,
      firstIndex + 2,
    ]);
  });

  it('is equal for a Sunday and the following Monday', () => {
    expect(getWeekIndex('2027-01-17')).toBe(getWeekIndex('2027-01-18'));
  });
});

describe('getWeekOfRecord', () => {
  it.each([
    ['sun', '2027-01-18', '2027-01-17'],
    ['mon', '2027-01-17', '2027-01-18'],
  ])(
    'with weekStart=%s puts weekStartDate=%s in the week from %s',
    (weekStart, weekStartDate, expected) => {
      expect(getWeekOfRecord({ weekStart }, { weekStartDate }).startDate).toBe(expected);
    },
  );
});

it.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-01-17', true],
  ['2027-01-18', false],
])('isDateInWeek for %s and the week of 2027-01-11 is %s', (date, expected) => {
  expect(isDateInWeek(date, getWeekOfDate(MONDAY_START, '2027-01-11'))).toBe(expected);
});

it('getWeekDates lists every date of a week with a clock change', () => {
  expect(getWeekDates(getWeekOfDate(MONDAY_START, '2027-10-31'))).toEqual([
    '2027-10-25',
    '2027-10-26',
    '2027-10-27',
    '2027-10-28',
    '2027-10-29',
    '2027-10-30',
    '2027-10-31',
  ]);
});

it('countWeekDays includes both ends', () => {
  expect(countWeekDays({ startDate: '2027-01-10', endDate: '2027-01-17' })).toBe(8);
});

it.each([
  ['mon', [1, 2, 3, 4, 5, 6, 0]],
  ['sun', [0, 1, 2, 3, 4, 5, 6]],
])('getOrderedWeekdays starts with %s', (weekStart, expected) => {
  expect(getOrderedWeekdays(weekStart)).toEqual(expected);
});

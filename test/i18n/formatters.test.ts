import { getWeekOfDate } from '@/domain/weeks';
import { getFormatters } from '@/i18n/formatters';

function createFormatters(languageTag, uses24HourClock = true) {
  return getFormatters({ languageTag, uses24HourClock, weekStart: 'mon' });
}

it.each([
  ['en-GB', '2027-01-13', '11 – 17 January'],
  ['en-US', '2027-01-13', 'January 11 – 17'],
  ['de-DE', '2027-01-13', '11 – 17. Januar'],
  ['ja-JP', '2027-01-13', '1月11 – 17日'],
  ['en-GB', '2026-12-30', '28 Dec – 3 Jan'],
  ['en-GB', '2026-03-04', '2 – 8 Mar 2026'],
])('formats the week in %s that contains %s as %s', (languageTag, date, expected) => {
  const week = getWeekOfDate({ weekStart: 'mon' }, date);

  expect(createFormatters(languageTag).formatWeekRange(week, '2027-01-13')).toBe(expected);
});

it.each([
  [true, ['00:05', '12:05', '18:30']],
  [false, ['12:05 AM', '12:05 PM', '6:30 PM']],
])('formats times with uses24HourClock=%s', (uses24HourClock, expected) => {
  const { formatTime } = createFormatters('en-US', uses24HourClock);

  const labels = ['00:05', '12:05', '18:30'].map((time) => formatTime(time).replace(/\s/, ' '));

  expect(labels).toEqual(expected);
});

it('names both dates of a week when the engine reports no day part', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValueOnce([]);
  const week = getWeekOfDate({ weekStart: 'mon' }, '2027-01-13');

  expect(createFormatters('ja-JP').formatWeekRange(week, '2027-01-13')).toBe('1月11日 – 1月17日');
});

it('names weekday 0 Sunday', () => {
  expect(createFormatters('en-GB').formatWeekday(0, 'weekday')).toBe('Sunday');
});

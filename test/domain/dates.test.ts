import { range } from 'es-toolkit/math';

import {
  addCalendarDays,
  countDaysBetween,
  fromDayNumber,
  getTimestampDate,
  getWeekday,
  toDayNumber,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '@/domain/dates';

// UTC has no clock changes, so it is an independent source of calendar dates.
const UTC_DAYS = range(731).map((offset) => new Date(Date.UTC(2027, 0, 1 + offset)));
const DATES = UTC_DAYS.map((day) => day.toISOString().slice(0, 10));

describe('toLocalDate', () => {
  it('changes at local midnight', () => {
    expect(toLocalDate(new Date(2027, 0, 17, 23, 59, 50))).toBe('2027-01-17');
    expect(toLocalDate(new Date(2027, 0, 18, 0, 0, 10))).toBe('2027-01-18');
  });
});

describe('getTimestampDate', () => {
  it.each([
    ['a winter day', '2027-01-17'],
    ['the spring change in the United States', '2027-03-14'],
    ['the spring change in Europe', '2027-03-28'],
    ['the repeated hour before midnight in Chile', '2027-04-04'],
    ['the skipped midnight in Chile', '2027-09-05'],
    ['the autumn change in Europe', '2027-10-31'],
    ['the autumn change in the United States', '2027-11-07'],
  ])('returns the date in the configured zone for each hour around %s', (_, date) => {
    const format = new Intl.DateTimeFormat('sv-SE', { timeZone: process.env.TZ });
    const instants = range(-24, 24).map((hour) => new Date(Date.parse(date) + hour * 3_600_000));
    expect(instants.map((instant) => getTimestampDate(instant.toISOString()))).toEqual(
      instants.map((instant) => format.format(instant)),
    );
  });
});

describe('toInstant', () => {
  it.each([undefined, '00:00', '02:30', '23:59'])('stays on every date with time=%s', (time) => {
    expect(DATES.map((date) => toLocalDate(toInstant(date, time)))).toEqual(DATES);
  });

  it.each(['00:05', '12:05', '18:30'])('round-trips the time %s', (time) => {
    expect(toLocalTime(toInstant('2027-01-13', time))).toBe(time);
  });
});

describe('over two years with a leap day and clock changes', () => {
  it('addCalendarDays steps forward one date at a time', () => {
    expect(DATES.slice(0, -1).map((date) => addCalendarDays(date, 1))).toEqual(DATES.slice(1));
  });

  it('addCalendarDays steps backward one date at a time', () => {
    expect(DATES.slice(1).map((date) => addCalendarDays(date, -1))).toEqual(DATES.slice(0, -1));
  });

  it('countDaysBetween counts each date once', () => {
    expect(DATES.map((date) => countDaysBetween('2027-01-01', date))).toEqual(range(DATES.length));
  });

  it('fromDayNumber inverts toDayNumber', () => {
    expect(DATES.map((date) => fromDayNumber(toDayNumber(date)))).toEqual(DATES);
  });

  it('getWeekday returns 0 for Sunday to 6 for Saturday', () => {
    expect(DATES.map(getWeekday)).toEqual(UTC_DAYS.map((day) => day.getUTCDay()));
  });
});

it('countDaysBetween is negative when endDate is earlier', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

it('getWeekday handles a date with a negative day number', () => {
  expect(getWeekday('1999-12-31')).toBe(5);
});

import { memoize } from 'es-toolkit/function/memoize';

import { memoizeByReference } from '@/domain/collections';
import { addCalendarDays, type LocalDate, type LocalTime, toInstant } from '@/domain/dates';
import type { Week } from '@/domain/weeks';
import { translate } from '@/i18n/translate';
import type { RegionalSettings } from '@/services/system/system';

const DATE_STYLES = {
  /** Thursday 14 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 14 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 14 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 14 January 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 14 Jan 2027 */
  fullShort: { day: 'numeric', month: 'short', year: 'numeric' },
  day: { day: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Any Sunday. Weekday names and times are formatted relative to it. */
const REFERENCE_SUNDAY: LocalDate = '2001-01-07';

export interface Formatters {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** `weekday` 0 is Sunday. */
  formatWeekday: (weekday: number, style: 'weekday' | 'weekdayNarrow') => string;
  formatTime: (time: LocalTime) => string;
  /** Returns "11 – 17 January", with the year when the week does not touch the year of `today`. */
  formatWeekRange: (week: Week, today: LocalDate, length?: 'long' | 'short') => string;
}

export const getFormatters = memoizeByReference(
  ({ languageTag, uses24HourClock }: RegionalSettings): Formatters => {
    // Constructing a DateTimeFormat is slow on Hermes, so each is created once, on first use.
    const getDateFormat = memoize(
      (style: DateStyle) => new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]),
    );
    const timeFormat = new Intl.DateTimeFormat(languageTag, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });

    function formatDate(date: LocalDate, style: DateStyle): string {
      return getDateFormat(style).format(toInstant(date));
    }

    // Hermes has no DateTimeFormat.formatRange.
    function formatWeekRange(week: Week, today: LocalDate, length = 'long'): string {
      const { startDate, endDate } = week;
      const isCurrentYear = [startDate, endDate].some((date) => date.startsWith(today.slice(0, 4)));
      const shortStyle = isCurrentYear ? 'dayMonthShort' : 'fullShort';
      const style = isCurrentYear && length === 'long' ? 'dayMonth' : shortStyle;
      const getParts = (date: LocalDate): Intl.DateTimeFormatPart[] =>
        getDateFormat(style).formatToParts(toInstant(date));
      // Hermes on iOS reports no day part for some locales, such as Japanese and Hungarian.
      const startDay = getParts(startDate).find(({ type }) => type === 'day')?.value;
      const isSameMonth = formatDate(startDate, 'monthShort') === formatDate(endDate, 'monthShort');
      if (!isSameMonth || startDay === undefined) {
        return `${formatDate(startDate, 'dayMonthShort')} – ${formatDate(endDate, shortStyle)}`;
      }
      return getParts(endDate)
        .map(({ type, value }) => (type === 'day' ? `${startDay} – ${value}` : value))
        .join('');
    }

    return {
      formatDate,
      formatWeekRange,
      formatWeekday: (weekday, style) =>
        formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), style),
      formatTime: (time) => timeFormat.format(toInstant(REFERENCE_SUNDAY, time)),
    };
  },
);

/** Returns "50%", or a dash for a week or role without goals. */
export function formatPercentage(percentage: number | null): string {
  return percentage === null
    ? translate('common.noValue')
    : translate('common.percentage', { value: percentage });
}

export function formatFraction(completedCount: number, targetCount: number): string {
  return translate('common.fraction', { completedCount, targetCount });
}

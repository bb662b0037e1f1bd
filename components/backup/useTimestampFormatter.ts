import { getTimestampDate, type Timestamp, toLocalTime } from '@/domain/dates';
import { useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** Returns a function that formats a timestamp as "14 Jan 2027 at 09:41". */
export function useTimestampFormatter(): (timestamp: Timestamp) => string {
  const { formatDate, formatTime } = useFormatters();
  return (timestamp) =>
    translate('backup.dateTime', {
      date: formatDate(getTimestampDate(timestamp), 'fullShort'),
      time: formatTime(toLocalTime(new Date(timestamp))),
    });
}

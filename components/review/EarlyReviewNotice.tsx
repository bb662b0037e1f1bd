import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Week } from '@/domain/weeks';
import { useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** Renders only before the last day of `week`. */
export function EarlyReviewNotice({ week }: { week: Week }): ReactElement | null {
  const today = useToday();
  if (today >= week.endDate) return null;
  return <Notice tone="warning" icon="lock" message={translate('review.earlyNotice')} />;
}

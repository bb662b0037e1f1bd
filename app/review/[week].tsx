import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { WeekReview } from '@/components/review/WeekReview';
import { useWeekParam } from '@/hooks/useWeekParam';

export default function ReviewScreen(): ReactElement {
  const week = useWeekParam();
  // A notification can change the parameter of the open screen; the key separates the weeks' state.
  return week ? <WeekReview key={week.index} week={week} /> : <NotFoundScreen />;
}

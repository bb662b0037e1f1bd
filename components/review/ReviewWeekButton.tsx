import type { ReactElement } from 'react';

import { openReview } from '@/components/layout/navigation';
import { PillButton } from '@/components/ui/PillButton';
import type { Week } from '@/domain/weeks';
import { translate } from '@/i18n/translate';

export function ReviewWeekButton({ week }: { week: Week }): ReactElement {
  return (
    <PillButton
      icon="review"
      label={translate('common.reviewWeek')}
      onPress={() => openReview(week)}
    />
  );
}

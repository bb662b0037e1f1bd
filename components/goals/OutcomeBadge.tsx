import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import type { Goal } from '@/domain/schemas';
import { translate } from '@/i18n/translate';

export const OUTCOME_TONES: Record<Goal['outcome'], Tone> = {
  open: 'neutral',
  done: 'success',
  partial: 'warning',
  dropped: 'neutral',
};

export function OutcomeBadge({ outcome }: { outcome: Goal['outcome'] }): ReactElement {
  return <Badge label={translate(`goals.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />;
}

import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import type { RoleHealthStatus } from '@/domain/roleHealth';
import { translate } from '@/i18n/translate';

export const HEALTH_TONES: Record<RoleHealthStatus, Tone> = {
  grey: 'neutral',
  green: 'success',
  amber: 'warning',
  red: 'danger',
};

export function RoleHealthBadge({ status }: { status: RoleHealthStatus }): ReactElement {
  return <Badge label={translate(`roles.health.${status}`)} tone={HEALTH_TONES[status]} />;
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { translate } from '@/i18n/translate';

const DIRECTIONS = {
  up: { sign: '+', icon: 'arrowUp', tone: 'success' },
  down: { sign: '−', icon: 'arrowDown', tone: 'danger' },
  unchanged: { sign: '±', icon: undefined, tone: 'neutral' },
} as const;

function getDirection(delta: number): keyof typeof DIRECTIONS {
  if (delta === 0) return 'unchanged';
  return delta > 0 ? 'up' : 'down';
}

/** Shows a change in percentage points. */
export function DeltaBadge({ delta, testID }: { delta: number; testID?: string }): ReactElement {
  const direction = getDirection(delta);
  const { sign, icon, tone } = DIRECTIONS[direction];
  const count = Math.abs(delta);
  return (
    <View
      accessible
      role="img"
      aria-label={translate(`progress.comparison.${direction}`, { count })}
    >
      <Badge testID={testID} label={`${sign}${count}`} icon={icon} tone={tone} />
    </View>
  );
}

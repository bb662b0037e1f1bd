import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoleHealthBadge } from '@/components/roles/RoleHealthBadge';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { summarizeWeek } from '@/domain/goalProgress';
import { getActiveRoles } from '@/domain/lookups';
import { calculateRoleHealth } from '@/domain/roleHealth';
import { useDocument, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** The week's completion ring beside the health of each active role. */
export function WeekResultCard({ weekIndex }: { weekIndex: number }): ReactElement {
  const document = useDocument();
  const today = useToday();
  const { percentage, completedCount, targetCount } = summarizeWeek(document, weekIndex);

  return (
    <Card
      testID="review-result"
      className="flex-row flex-wrap items-center justify-center gap-4 py-4"
    >
      <View className="items-center gap-2">
        <ProgressRing percentage={percentage} size={108} />
        {percentage !== null && (
          <Text variant="caption" color="muted">
            {translate('review.completionCount', { completedCount, count: targetCount })}
          </Text>
        )}
      </View>
      <View className="grow basis-40 gap-2">
        <Text variant="caption" color="muted">
          {translate('review.lookBack.roleHealth')}
        </Text>
        {getActiveRoles(document).map((role) => (
          <View
            key={role.id}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-2"
          >
            <Text variant="caption" className="max-w-full">
              {role.name}
            </Text>
            <RoleHealthBadge status={calculateRoleHealth(document, role, today).status} />
          </View>
        ))}
      </View>
    </Card>
  );
}

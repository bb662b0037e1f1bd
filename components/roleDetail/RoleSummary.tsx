import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoleHealthBadge } from '@/components/roles/RoleHealthBadge';
import { RoleTile } from '@/components/roles/RoleTile';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { calculateRoleHealth, HEALTH_WEEK_COUNT, type RoleHealth } from '@/domain/roleHealth';
import type { AppDocument, Role } from '@/domain/schemas';
import { useToday } from '@/hooks/useAppState';
import { formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

function HealthSummary({ health }: { health: RoleHealth }): ReactElement {
  return (
    <>
      <RoleHealthBadge status={health.status} />
      {health.percentage !== null && (
        <Text variant="caption" color="muted" className="shrink text-center">
          {translate('progress.roleDetail.healthPercentage', {
            percentage: formatPercentage(health.percentage),
            weekCount: HEALTH_WEEK_COUNT,
          })}
        </Text>
      )}
      {health.reason && (
        <Text variant="caption" font="regular" color="muted" className="w-full text-center">
          {translate(`progress.health.${health.reason}`)}
        </Text>
      )}
    </>
  );
}

interface RoleSummaryProps {
  document: AppDocument;
  role: Role;
}

export function RoleSummary({ document, role }: RoleSummaryProps): ReactElement {
  const today = useToday();
  return (
    <View className="items-center px-2">
      <RoleTile role={role} size={72} />
      <Text role="heading" variant="display" className="mt-3 max-w-full text-center">
        {role.name}
      </Text>
      {Boolean(role.description) && (
        <Text color="muted" className="mt-1 max-w-full text-center">
          {role.description}
        </Text>
      )}
      <View className="mt-3 w-full flex-row flex-wrap items-center justify-center gap-2">
        {role.archived ? (
          <Badge icon="archive" label={translate('common.archived')} />
        ) : (
          <HealthSummary health={calculateRoleHealth(document, role, today)} />
        )}
      </View>
    </View>
  );
}

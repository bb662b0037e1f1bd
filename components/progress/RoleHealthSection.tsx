import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openRoleDetail } from '@/components/layout/navigation';
import { CardHint } from '@/components/progress/CardHint';
import { HEALTH_TONES, RoleHealthBadge } from '@/components/roles/RoleHealthBadge';
import { RoleTile } from '@/components/roles/RoleTile';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TONES } from '@/constants/theme';
import { HEALTH_WEEK_COUNT, listRoleHealth, type RoleHealth } from '@/domain/roleHealth';
import type { AppDocument, Role } from '@/domain/schemas';
import { useToday } from '@/hooks/useAppState';
import { formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

function RoleHealthRow({ role, health }: { role: Role; health: RoleHealth }): ReactElement {
  const { colors } = useTheme();
  const { status, percentage, reason } = health;
  return (
    <Touchable
      testID={`role-health-${role.id}`}
      className="flex-row items-center gap-3 py-3"
      onPress={() => openRoleDetail(role.id)}
    >
      <RoleTile role={role} />
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-end gap-x-2">
          <View className="min-w-28 flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="label" font="semibold" className="max-w-full shrink">
              {role.name}
            </Text>
            <RoleHealthBadge status={status} />
          </View>
          <Text variant="label" font="semibold" color={percentage === null ? 'muted' : 'text'}>
            {formatPercentage(percentage)}
          </Text>
        </View>
        <ProgressBar
          percentage={percentage ?? 0}
          color={colors[TONES[HEALTH_TONES[status]].fill]}
        />
        {reason && (
          <Text variant="caption" font="regular" color="muted">
            {translate(`progress.health.${reason}`)}
          </Text>
        )}
      </View>
      <Icon name="chevronRight" />
    </Touchable>
  );
}

export function RoleHealthSection({ document }: { document: AppDocument }): ReactElement {
  const entries = listRoleHealth(document, useToday());
  return (
    <>
      <SectionHeader
        title={translate('progress.health.title')}
        detail={translate('progress.lastWeeks', { count: HEALTH_WEEK_COUNT })}
      />
      <Card>
        <DividedList>
          {entries.map(({ role, health }) => (
            <RoleHealthRow key={role.id} role={role} health={health} />
          ))}
        </DividedList>
        {entries.every(({ health }) => health.status === 'grey') && (
          <CardHint message={translate('progress.health.allNew')} />
        )}
      </Card>
    </>
  );
}

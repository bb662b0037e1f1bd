import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openWeekPlan } from '@/components/layout/navigation';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { GoalHistoryRow } from '@/components/roleDetail/GoalHistoryRow';
import { RoleSummary } from '@/components/roleDetail/RoleSummary';
import { WeekBars } from '@/components/roleDetail/WeekBars';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getPlanningWeek } from '@/domain/reviewSchedule';
import { getRecentRoleWeeks, getRoleGoalHistory } from '@/domain/roleHistory';
import type { AppDocument, Role } from '@/domain/schemas';
import { useCurrentWeek, useToday } from '@/hooks/useAppState';
import { useRoleColor } from '@/hooks/useRoleColor';
import { translate } from '@/i18n/translate';

interface RoleHistoryProps {
  document: AppDocument;
  role: Role;
}

function EmptyHistory({ document, role }: RoleHistoryProps): ReactElement {
  const openWeek = getPlanningWeek(document, useCurrentWeek().index - 1, useToday());
  const message = role.archived ? 'emptyArchivedMessage' : 'emptyMessage';
  return (
    <ScrollContent>
      <RoleSummary document={document} role={role} />
      <EmptyState
        title={translate('progress.roleDetail.emptyTitle')}
        message={translate(`progress.roleDetail.${message}`)}
      >
        {!role.archived && (
          <Button
            label={translate('progress.roleDetail.planAction')}
            onPress={() => openWeekPlan(openWeek)}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}

/** The scrolling body of Role Detail: the summary, the recent weeks and every goal. */
export function RoleHistory({ document, role }: RoleHistoryProps): ReactElement {
  const today = useToday();
  const color = useRoleColor(role);
  const { bottom } = useSafeAreaInsets();
  const goals = getRoleGoalHistory(document, role.id);
  if (goals.length === 0) return <EmptyHistory document={document} role={role} />;

  const weeks = getRecentRoleWeeks(document, role.id, today);
  return (
    <FlashList
      data={goals}
      keyExtractor={(goal) => goal.id}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 24 }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <RoleSummary document={document} role={role} />
          <SectionHeader title={translate('progress.lastWeeks', { count: weeks.length })} />
          <WeekBars weeks={weeks} color={color} />
          <SectionHeader
            title={translate('progress.roleDetail.history')}
            detail={translate('progress.roleDetail.goalCount', { count: goals.length })}
          />
        </View>
      }
      renderItem={({ item, index }) => (
        <GoalHistoryRow
          document={document}
          goal={item}
          isFirst={index === 0}
          isLast={index === goals.length - 1}
        />
      )}
    />
  );
}

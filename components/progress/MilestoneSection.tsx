import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LockedMedal, Medal } from '@/components/milestones/Medal';
import { CardHint } from '@/components/progress/CardHint';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getTimestampDate } from '@/domain/dates';
import { getMilestoneStatuses, type MilestoneStatus } from '@/domain/milestones';
import type { AppDocument } from '@/domain/schemas';
import { useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

const MEDAL_SIZE = 56;

/** A streak milestone counts the best streak, which may no longer be running. */
function formatProgress({ metric, value, threshold }: MilestoneStatus): string {
  const isBestStreak = value > 0 && (metric === 'dailyStreak' || metric === 'weeklyStreak');
  return translate(isBestStreak ? 'milestones.bestProgress' : 'milestones.progress', {
    value,
    total: threshold,
  });
}

function MilestoneItem({ status }: { status: MilestoneStatus }): ReactElement {
  const { key, earnedAt, value, threshold } = status;
  const { formatDate } = useFormatters();
  const title = translate(`milestones.items.${key}.title`);
  const detail = earnedAt
    ? formatDate(getTimestampDate(earnedAt), 'fullShort')
    : formatProgress(status);

  return (
    <View
      accessible
      role="img"
      aria-label={translate(earnedAt ? 'milestones.earnedLabel' : 'milestones.lockedLabel', {
        title,
        detail,
      })}
      className="w-1/3 items-center px-0.5"
    >
      {earnedAt ? (
        <Medal milestoneKey={key} size={MEDAL_SIZE} />
      ) : (
        <LockedMedal milestoneKey={key} size={MEDAL_SIZE} progress={value / threshold} />
      )}
      <Text variant="glyph" color={earnedAt ? 'text' : 'muted'} className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="micro" color="muted" className="mt-0.5 text-center">
        {detail}
      </Text>
    </View>
  );
}

export function MilestoneSection({ document }: { document: AppDocument }): ReactElement {
  const statuses = getMilestoneStatuses(document, useToday());
  const earned = statuses.filter((status) => status.earnedAt);
  const locked = statuses.filter((status) => !status.earnedAt);
  return (
    <>
      <SectionHeader
        title={translate('milestones.title')}
        detail={translate('milestones.progress', { value: earned.length, total: statuses.length })}
      />
      <Card>
        <View className="-mx-2 flex-row flex-wrap justify-center gap-y-5 py-5">
          {[...earned, ...locked].map((status) => (
            <MilestoneItem key={status.key} status={status} />
          ))}
        </View>
        {earned.length === 0 && <CardHint message={translate('milestones.noneEarned')} />}
      </Card>
    </>
  );
}

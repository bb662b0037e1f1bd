import { useConfirm } from '@/components/overlays/useConfirm';
import { OverflowNotice } from '@/components/settings/OverflowNotice';
import type { WeekStart } from '@/domain/schemas';
import { getWeekStartEffect } from '@/domain/weekStartChange';
import { useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useAppStore } from '@/providers/StoreProvider';

/** Returns a function that states the effect of a new week start and applies it if confirmed. */
export function useChangeWeekStart(): (weekStart: WeekStart) => Promise<void> {
  const { state, actions } = useAppStore();
  const { formatDate } = useFormatters();
  const confirm = useConfirm();

  return async (weekStart) => {
    const { document, today } = state.getState();
    if (weekStart === document.profile.weekStart) return;

    const effect = getWeekStartEffect(document, weekStart, today);
    const kind = effect.isCancellation ? 'cancellation' : 'change';
    const day = translate(`settings.weekStart.${weekStart}`);
    const weekEnd = translate(
      effect.isCurrentWeek ? 'settings.weekStart.thisWeekEnds' : 'settings.weekStart.nextWeekEnds',
      { date: formatDate(effect.week.endDate, 'weekdayDayMonth') },
    );

    const isConfirmed = await confirm({
      title: translate(`settings.weekStart.${kind}.title`, { day }),
      message: translate(`settings.weekStart.${kind}.message`, { weekEnd, day }),
      details: <OverflowNotice effect={effect} />,
      confirmLabel: translate(`settings.weekStart.${kind}.confirm`, { day }),
    });
    if (isConfirmed) await actions.changeWeekStart(weekStart);
  };
}

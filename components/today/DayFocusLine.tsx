import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import { type DayFocus, getDayFocus } from '@/domain/dayStatus';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

const FOCUS_STYLES: Record<DayFocus['kind'], { icon: IconName; color: ColorToken }> = {
  weekComplete: { icon: 'trophy', color: 'success' },
  dayComplete: { icon: 'checkCircle', color: 'success' },
  plannedAndDue: { icon: 'calendarCheck', color: 'primary' },
  planned: { icon: 'calendarCheck', color: 'primary' },
  due: { icon: 'clock', color: 'warning' },
  open: { icon: 'flag', color: 'primary' },
  restDay: { icon: 'sun', color: 'muted' },
};

/** One line on what matters now. It is always present, so the rows below never shift. */
export function DayFocusLine(): ReactElement {
  const {
    kind,
    goalCount,
    dueCount = 0,
  } = useAppState(({ document, today }) => getDayFocus(document, today));
  const { icon, color } = FOCUS_STYLES[kind];
  return (
    <View className="flex-row items-center gap-2 px-1 pt-1">
      <Icon name={icon} color={color} />
      <Text testID="today-focus" font="semibold" className="flex-1">
        {translate(`today.focus.${kind}`, { count: goalCount, dueCount })}
      </Text>
    </View>
  );
}

import { openSettings } from 'expo-linking';
// In Expo Go on Android this import only warns: push is unavailable, local notifications work.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toInstant } from '@/domain/dates';
import type { ReminderTrigger } from '@/domain/reminder';
import { translate } from '@/i18n/translate';
import type { PermissionStatus, ReminderScheduler } from '@/services/reminders/reminderScheduler';

const CHANNEL_ID = 'reminders';

/** Creates or renames the Android channel. The system keeps an importance that the user set. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function resolvePermissionStatus(
  getPermissions: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<PermissionStatus> {
  // Android shows no prompt before a channel exists, and the user can turn the channel off alone.
  const channel = await ensureChannel();
  const { status, granted, canAskAgain, ios } = await getPermissions();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';

  // iOS reports provisional permission as undetermined, although it delivers notifications.
  const isProvisional = ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (status === Notifications.PermissionStatus.GRANTED || isProvisional) return 'granted';

  // Android 13 reports denied before the first prompt, so only `canAskAgain` tells. `granted` with
  // a denied status means that notifications are off in settings, which no prompt changes.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function getPermissionStatus(): Promise<PermissionStatus> {
  return resolvePermissionStatus(Notifications.getPermissionsAsync);
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  const status = await resolvePermissionStatus(() =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
  return status === 'granted' ? 'granted' : 'denied';
}

function toNotificationTrigger(instant: Date): Notifications.NotificationTriggerInput {
  // Android has only a fixed instant, which stays in the old zone until the app reschedules it.
  if (Platform.OS === 'android') {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: instant,
      channelId: CHANNEL_ID,
    };
  }
  // A calendar trigger without a zone follows local time when the user travels. It is iOS-only.
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    hour: instant.getHours(),
    minute: instant.getMinutes(),
    repeats: false,
  };
}

async function schedule(
  id: string,
  trigger: ReminderTrigger,
  title: string,
  body: string,
): Promise<void> {
  if ((await getPermissionStatus()) !== 'granted') return;
  const instant = toInstant(trigger.date, trigger.time);
  // The systems drop or reject a trigger in the past.
  if (instant.getTime() <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: toNotificationTrigger(instant),
  });
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  let lastReportedDelivery: string | null = null;

  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function subscribeToTaps(listener: (id: string) => void): () => void {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      // The library keeps the last response until it is cleared, and would report it again.
      Notifications.clearLastNotificationResponse();
      // On a cold start, one tap can arrive both as the last response and as an event.
      const delivery = `${notification.request.identifier}@${notification.date}`;
      if (delivery === lastReportedDelivery) return;
      lastReportedDelivery = delivery;
      listener(notification.request.identifier);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  }

  return {
    requestPermission,
    getPermissionStatus,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    openSystemSettings: openSettings,
    subscribeToTaps,
  };
}

import {
  nativeChannels,
  nativeHandler,
  nativePermissions,
  nativeScheduler,
  tapNativeNotification,
} from '@/test/services/nativeModules';

import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceReminderScheduler } from '@/services/reminders/deviceReminderScheduler';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

/** What each platform's native module reports, and the status that it means. */
const PERMISSION_CASES = {
  ios: [
    ['authorized', GRANTED, 'granted'],
    ['denied', DENIED, 'denied'],
    ['not asked', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['provisional', { status: 'undetermined', canAskAgain: true, ios: { status: 3 } }, 'granted'],
  ],
  android: [
    ['granted', GRANTED, 'granted'],
    ['denied for good', DENIED, 'denied'],
    ['not asked on Android 13', { ...DENIED, canAskAgain: true }, 'undetermined'],
    ['granted but off in settings', { ...GRANTED, status: 'denied' }, 'denied'],
  ],
};

let scheduler;

function scheduleAt(date, time) {
  return scheduler.schedule(`morning-${date}`, { date, time }, 'Weekstone', 'Plan your week');
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T12:00:00+01:00') });
  jest.clearAllMocks();
  nativePermissions.getPermissionsAsync.mockResolvedValue(GRANTED);
  nativePermissions.requestPermissionsAsync.mockResolvedValue(GRANTED);
  scheduler = createDeviceReminderScheduler();
});

describe('permission', () => {
  it.each(PERMISSION_CASES[Platform.OS])(
    'is read without a prompt when %s',
    async (_name, nativeResponse, expectedStatus) => {
      nativePermissions.getPermissionsAsync.mockResolvedValue(nativeResponse);

      expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
      expect(nativePermissions.requestPermissionsAsync).not.toHaveBeenCalled();
    },
  );

  it('is granted when the user accepts the prompt', async () => {
    expect(await scheduler.requestPermission()).toBe('granted');
  });

  it('is denied when the user refuses a prompt that may be shown again', async () => {
    nativePermissions.requestPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: true });
    expect(await scheduler.requestPermission()).toBe('denied');
  });

  it('can be changed through the system settings', async () => {
    await scheduler.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('the Android channel', () => {
    it('is created before the prompt', async () => {
      await scheduler.requestPermission();

      const { mock } = nativeChannels.setNotificationChannelAsync;
      const [promptOrder] = nativePermissions.requestPermissionsAsync.mock.invocationCallOrder;
      expect(mock.calls[0]).toMatchObject(['reminders', { name: 'Reminders' }]);
      expect(mock.invocationCallOrder[0]).toBeLessThan(promptOrder);
    });

    it('counts as a denial when the user turned it off', async () => {
      nativeChannels.setNotificationChannelAsync.mockResolvedValueOnce({
        importance: AndroidImportance.NONE,
      });
      expect(await scheduler.getPermissionStatus()).toBe('denied');
    });
  });
}

describe('schedule', () => {
  it("passes the id, the text and the platform's trigger", async () => {
    await scheduleAt('2027-01-14', '07:30');

    const expectedTrigger = Platform.select({
      ios: { type: 'calendar', year: 2027, month: 1, day: 14, hour: 7, minute: 30, repeats: false },
      android: { type: 'date', timestamp: Date.parse('2027-01-14T06:30Z'), channelId: 'reminders' },
    });
    expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      'morning-2027-01-14',
      { title: 'Weekstone', body: 'Plan your week', sound: true },
      expectedTrigger,
    );
  });

  it('moves a time that the spring clock change skips to one that exists', async () => {
    await scheduleAt('2027-03-28', '02:30');

    const [, , trigger] = nativeScheduler.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toMatchObject(
      Platform.select({
        ios: { day: 28, hour: 3, minute: 30 },
        android: { timestamp: Date.parse('2027-03-28T03:30+02:00') },
      }),
    );
  });

  it('does nothing for a trigger that is not in the future', async () => {
    await scheduleAt('2027-01-13', '12:00');
    expect(nativeScheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('does nothing without permission', async () => {
    nativePermissions.getPermissionsAsync.mockResolvedValue(DENIED);
    await scheduleAt('2027-01-14', '07:30');
    expect(nativeScheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  it('removes one reminder by id', async () => {
    await scheduler.cancel('morning-2027-01-14');
    expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      'morning-2027-01-14',
    );
  });

  it('removes all reminders', async () => {
    await scheduler.cancelAll();
    expect(nativeScheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a reminder that fires in the foreground', () => {
  it('is shown', async () => {
    const notification = { request: { content: {} } };
    nativeHandler.emit('onHandleNotification', { id: 'morning', notification });
    await jest.runAllTimersAsync();

    expect(nativeHandler.handleNotificationAsync).toHaveBeenCalledWith(
      'morning',
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
    );
  });
});

describe('taps', () => {
  const listener = jest.fn();
  let unsubscribe;

  afterEach(() => unsubscribe());

  it('are reported while the app runs', () => {
    unsubscribe = scheduler.subscribeToTaps(listener);
    tapNativeNotification('first');
    tapNativeNotification('second');
    expect(listener.mock.calls).toEqual([['first'], ['second']]);
  });

  it('include the one that launched the app', () => {
    tapNativeNotification('review');
    unsubscribe = scheduler.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['review']]);
  });

  it('are reported once when the launch tap also arrives as an event', () => {
    tapNativeNotification('review');
    unsubscribe = scheduler.subscribeToTaps(listener);
    tapNativeNotification('review');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('are reported again for a later delivery with the same id', () => {
    unsubscribe = scheduler.subscribeToTaps(listener);
    tapNativeNotification('morning', 1);
    tapNativeNotification('morning', 2);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('are not replayed to a later subscriber', () => {
    tapNativeNotification('review');
    scheduler.subscribeToTaps(jest.fn())();
    unsubscribe = createDeviceReminderScheduler().subscribeToTaps(listener);
    expect(listener).not.toHaveBeenCalled();
  });
});

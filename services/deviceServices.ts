import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { deviceClock } from '@/services/clock/deviceClock';
import { androidBackupDirectoryAccess } from '@/services/files/androidBackupDirectoryAccess';
import { createDeviceBackupFiles } from '@/services/files/deviceBackupFiles';
import { deviceSnapshotFiles } from '@/services/files/deviceSnapshotFiles';
import { deviceHaptics } from '@/services/haptics/deviceHaptics';
import { createDeviceReminderScheduler } from '@/services/reminders/deviceReminderScheduler';
import type { Services } from '@/services/services';
import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import { createDeviceSystem } from '@/services/system/deviceSystem';
import { DeviceTimePicker } from '@/services/timePicker/DeviceTimePicker';

/** Call once, before the first render: it holds the splash screen and sets a global handler. */
export function createDeviceServices(): Services {
  return {
    storage: createDocumentStorage(AsyncStorage),
    reminderScheduler: createDeviceReminderScheduler(),
    backupFiles: createDeviceBackupFiles(),
    snapshotFiles: deviceSnapshotFiles,
    backupDirectoryAccess: Platform.OS === 'android' ? androidBackupDirectoryAccess : null,
    clock: deviceClock,
    haptics: deviceHaptics,
    system: createDeviceSystem(),
    TimePicker: DeviceTimePicker,
    createId: randomUUID,
  };
}

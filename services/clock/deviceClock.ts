import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/clock/clock';

// On Hermes, `Date` keeps the zone that the runtime started in. expo-localization asks the system
// on each call, and a reload starts a new runtime.
export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone,
  applyTimeZone: () => reloadAppAsync('The time zone changed'),
};

import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

/** The keys are stored in `Role.icon`, so a released key is never renamed or removed. */
export const ROLE_ICONS = {
  parent: 'human-male-child',
  partner: 'heart',
  professional: 'briefcase',
  self: 'sprout',
  friend: 'account-group',
  learner: 'school',
  neighbor: 'home-heart',
  maker: 'palette',
  family: 'human-male-female-child',
  caregiver: 'hand-heart',
  athlete: 'run',
  spirit: 'meditation',
  leader: 'bullhorn',
  finance: 'piggy-bank',
  traveler: 'airplane',
  musician: 'music',
  pet: 'paw',
} as const satisfies Record<string, GlyphName>;

export const ICONS = {
  ...ROLE_ICONS,
  add: 'plus',
  alert: 'alert-circle-outline',
  archive: 'archive-arrow-down-outline',
  arrowDown: 'arrow-down',
  arrowRight: 'arrow-right',
  arrowUp: 'arrow-up',
  back: 'arrow-left',
  calendar: 'calendar-blank-outline',
  calendarCheck: 'calendar-check',
  check: 'check',
  checkBold: 'check-bold',
  checkbox: 'checkbox-blank-outline',
  checkboxChecked: 'checkbox-marked',
  checkCircle: 'check-circle',
  checkCircleOutline: 'check-circle-outline',
  chevronDown: 'chevron-down',
  chevronLeft: 'chevron-left',
  chevronRight: 'chevron-right',
  chevronUp: 'chevron-up',
  clock: 'clock-outline',
  close: 'close',
  copy: 'content-copy',
  delete: 'trash-can-outline',
  directory: 'folder-outline',
  directorySync: 'folder-sync-outline',
  drag: 'drag-horizontal-variant',
  edit: 'pencil-outline',
  export: 'tray-arrow-up',
  flag: 'flag-variant',
  flame: 'fire',
  history: 'history',
  import: 'tray-arrow-down',
  info: 'information-outline',
  journal: 'notebook-outline',
  lock: 'lock-outline',
  notification: 'bell-outline',
  notificationOff: 'bell-off-outline',
  plan: 'calendar-week-outline',
  planFilled: 'calendar-week',
  progress: 'chart-box-outline',
  progressFilled: 'chart-box',
  purpose: 'compass-outline',
  quote: 'format-quote-open',
  repeat: 'repeat',
  replay: 'replay',
  restore: 'archive-arrow-up-outline',
  review: 'book-open-variant',
  roles: 'account-multiple',
  search: 'magnify',
  settings: 'cog-outline',
  settingsFilled: 'cog',
  shield: 'shield-lock-outline',
  sun: 'white-balance-sunny',
  tip: 'lightbulb-on-outline',
  trophy: 'trophy',
} as const satisfies Record<string, GlyphName>;

export type IconName = keyof typeof ICONS;
export type RoleIconName = keyof typeof ROLE_ICONS;

/** An imported `Role.icon` can be any string. */
export function isRoleIconName(icon: string | undefined): icon is RoleIconName {
  return icon !== undefined && Object.keys(ROLE_ICONS).includes(icon);
}

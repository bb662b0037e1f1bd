export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  text: '#111827',
  muted: '#5B6472',
  border: '#E5E7EB',
  track: '#E5E7EB',
  neutralSoft: '#E5E7EB',
  neutralFill: '#9CA3AF',
  primary: '#2563EB',
  primarySoft: '#EBF2FF',
  onPrimary: '#FFFFFF',
  success: '#047857',
  successSoft: '#D1FAE5',
  successFill: '#10B981',
  warning: '#A84B08',
  warningSoft: '#FEF3C7',
  warningFill: '#F59E0B',
  danger: '#B91C1C',
  dangerSoft: '#FEE2E2',
  dangerFill: '#EF4444',
  streak: '#C2410C',
  streakSoft: '#FFEDD5',
  gradientStart: '#2563EB',
  gradientEnd: '#4338CA',
  onGradient: '#FFFFFF',
  heatmap0: '#E5E7EB',
  heatmap1: '#BFDBFE',
  heatmap2: '#60A5FA',
  heatmap3: '#1D4ED8',
  scrim: '#111827A6',
  inverseSurface: '#1F2937',
  inverseText: '#F9FAFB',
  inversePrimary: '#93C5FD',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  background: '#111827',
  surface: '#1F2937',
  surfaceVariant: '#111827',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  border: '#2F3A4B',
  track: '#374151',
  neutralSoft: '#2B3544',
  neutralFill: '#6B7280',
  primary: '#60A5FA',
  primarySoft: '#1B3050',
  onPrimary: '#111827',
  success: '#34D399',
  successSoft: '#0B3D32',
  successFill: '#34D399',
  warning: '#FBBF24',
  warningSoft: '#4A3410',
  warningFill: '#FBBF24',
  danger: '#F87171',
  dangerSoft: '#4C1D24',
  dangerFill: '#F87171',
  streak: '#FB923C',
  streakSoft: '#47260F',
  gradientStart: '#1E40AF',
  gradientEnd: '#3730A3',
  onGradient: '#FFFFFF',
  heatmap0: '#374151',
  heatmap1: '#1E40AF',
  heatmap2: '#3B82F6',
  heatmap3: '#93C5FD',
  scrim: '#030712BF',
  inverseSurface: '#F3F4F6',
  inverseText: '#111827',
  inversePrimary: '#1D4ED8',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The tokens of each status tone: `text` reads on `soft`, and `fill` is for bars and rings. */
export const TONES = {
  neutral: { text: 'muted', soft: 'neutralSoft', fill: 'neutralFill' },
  primary: { text: 'primary', soft: 'primarySoft', fill: 'primary' },
  success: { text: 'success', soft: 'successSoft', fill: 'successFill' },
  warning: { text: 'warning', soft: 'warningSoft', fill: 'warningFill' },
  danger: { text: 'danger', soft: 'dangerSoft', fill: 'dangerFill' },
  streak: { text: 'streak', soft: 'streakSoft', fill: 'streak' },
} as const satisfies Record<string, Record<'text' | 'soft' | 'fill', ColorToken>>;

export type Tone = keyof typeof TONES;

/** Accents for roles and icon tiles. A role stores the `light` value. */
export const ACCENT_COLORS = {
  pink: { light: '#DB2777', dark: '#F472B6' },
  blue: { light: '#2563EB', dark: '#60A5FA' },
  green: { light: '#059669', dark: '#34D399' },
  violet: { light: '#7C3AED', dark: '#A78BFA' },
  amber: { light: '#D97706', dark: '#FBBF24' },
  cyan: { light: '#0891B2', dark: '#22D3EE' },
  orange: { light: '#EA580C', dark: '#FB923C' },
  lime: { light: '#4D7C0F', dark: '#A3E635' },
  indigo: { light: '#4F46E5', dark: '#818CF8' },
  red: { light: '#DC2626', dark: '#F87171' },
} as const;

export type AccentName = keyof typeof ACCENT_COLORS;

/** Fills of the logo's three stones, bottom first. */
export const STONE_COLORS = {
  onGradient: ['#FFFFFF', '#BFDBFE', '#FBBF24'],
  onSurface: ['#2563EB', '#60A5FA', '#FBBF24'],
} as const;

export const MAX_CONTENT_WIDTH = 600;

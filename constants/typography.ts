export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'Lora_500Medium_Italic',
} as const;

export type FontName = keyof typeof FONT_FAMILIES;

interface TextStyleToken {
  size: number;
  lineHeight: number;
  font: FontName;
  /** Upper bound on the system font scale, for large type and text inside a fixed shape. */
  maxScale: number;
}

export const TYPE_SCALE = {
  display: { size: 30, lineHeight: 36, font: 'bold', maxScale: 1.3 },
  title: { size: 22, lineHeight: 28, font: 'bold', maxScale: 1.6 },
  heading: { size: 17, lineHeight: 22, font: 'semibold', maxScale: 2 },
  label: { size: 16, lineHeight: 22, font: 'medium', maxScale: 2 },
  /** Uses the font's own line height: iOS does not center an input's text in a taller line. */
  input: { size: 16, lineHeight: 20, font: 'regular', maxScale: 2 },
  body: { size: 15, lineHeight: 21, font: 'regular', maxScale: 2 },
  caption: { size: 13, lineHeight: 18, font: 'medium', maxScale: 2 },
  micro: { size: 11, lineHeight: 14, font: 'medium', maxScale: 1.25 },
  /** A letter or digit inside a circle or tile. */
  glyph: { size: 13, lineHeight: 18, font: 'semibold', maxScale: 1.3 },
  /** The percentage inside a ring. */
  figure: { size: 16, lineHeight: 22, font: 'bold', maxScale: 1 },
  figureLarge: { size: 24, lineHeight: 30, font: 'bold', maxScale: 1 },
  quote: { size: 17, lineHeight: 24, font: 'serif', maxScale: 2 },
  quoteLarge: { size: 22, lineHeight: 32, font: 'serif', maxScale: 1.6 },
} as const satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TYPE_SCALE;

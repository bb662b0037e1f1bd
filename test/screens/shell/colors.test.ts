import { colord } from 'colord';

import { getGlyphColor, getRoleShade } from '@/constants/colorUtils';
import { ACCENT_COLORS, THEME_COLORS, TONES } from '@/constants/theme';

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  it.each(Object.entries(TONES))('gives %s text a contrast of 4.5 on its tint', (_name, tone) => {
    expect(colord(colors[tone.text]).contrast(colors[tone.soft])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(ACCENT_COLORS))(
    'gives a glyph on %s a contrast of 4.5',
    (_name, accent) => {
      const shade = accent[scheme];
      expect(colord(getGlyphColor(shade)).contrast(shade)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['#FFFFFF', '#000', '#1f2937', '#FFFF00'])(
    'keeps the imported color %s visible',
    (color) => {
      expect(colord(getRoleShade(color, scheme)).contrast(colors.surface)).toBeGreaterThanOrEqual(
        3,
      );
    },
  );
});

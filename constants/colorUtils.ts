import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { memoize } from 'es-toolkit/function/memoize';

import { ACCENT_COLORS, type ColorScheme, THEME_COLORS } from '@/constants/theme';

extend([a11yPlugin]);

const TINT_ALPHA = 0.13;
const MIN_GRAPHIC_CONTRAST = 3;
const LIGHTNESS_STEP = 0.05;

/** Returns `color` as the translucent background of a tile or chip. */
export function getTintColor(color: string, alpha: number = TINT_ALPHA): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Returns white or near-black, whichever contrasts more with `backgroundColor`. */
export const getGlyphColor = memoize((backgroundColor: string): string => {
  const { surface: white, text: black } = THEME_COLORS.light;
  const background = colord(backgroundColor);
  return background.contrast(white) >= background.contrast(black) ? white : black;
});

/**
 * Returns the display shade of a stored role color. An imported color outside the palette is
 * darkened or lightened until it is visible on the theme's surface.
 */
export function getRoleShade(storedColor: string, scheme: ColorScheme): string {
  const accent = Object.values(ACCENT_COLORS).find(
    ({ light }) => light === storedColor.toUpperCase(),
  );
  if (accent) return accent[scheme];

  let shade = colord(storedColor);
  while (shade.contrast(THEME_COLORS[scheme].surface) < MIN_GRAPHIC_CONTRAST) {
    shade = scheme === 'light' ? shade.darken(LIGHTNESS_STEP) : shade.lighten(LIGHTNESS_STEP);
  }
  return shade.toHex();
}

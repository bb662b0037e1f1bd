import { TYPE_SCALE } from '@/constants/typography';

/** A browser has no font scale, so this applies a scale of 2 with each variant's own cap. */
export const DOUBLED_TEXT_CSS = Object.entries(TYPE_SCALE)
  .map(([variant, { size, lineHeight, maxScale }]) => {
    const scale = Math.min(2, maxScale);
    return `.text-${variant} { font-size: ${size * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
  })
  .join('\n');

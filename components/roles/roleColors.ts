import { ACCENT_COLORS, type AccentName } from '@/constants/theme';
import type { Role } from '@/domain/schemas';
import { isEqualIgnoringCase } from '@/domain/text';

export const ACCENT_NAMES = Object.keys(ACCENT_COLORS) as AccentName[];

/** Returns `preferredAccent`, or the first palette color, that none of `roles` has. */
export function getUnusedRoleColor(roles: Role[], preferredAccent: AccentName = 'pink'): string {
  const unusedAccent = [preferredAccent, ...ACCENT_NAMES].find(
    (accent) => !roles.some(({ color }) => isEqualIgnoringCase(color, ACCENT_COLORS[accent].light)),
  );
  return ACCENT_COLORS[unusedAccent ?? preferredAccent].light;
}

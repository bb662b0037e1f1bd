import { getRoleShade } from '@/constants/colorUtils';
import type { Role } from '@/domain/schemas';
import { useTheme } from '@/providers/ThemeProvider';

/** Returns the role's color in the current theme. */
export function useRoleColor(role: Pick<Role, 'color'>): string {
  return getRoleShade(role.color, useTheme().scheme);
}

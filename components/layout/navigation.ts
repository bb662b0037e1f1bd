import { router } from 'expo-router';

import type { Week } from '@/domain/weeks';

/** Goes back, or to Today when a link or notification opened the screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Shows the Today tab, closing any screens above the tabs. */
export function openToday(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Shows `week` in the Week Plan tab, closing any screens above the tabs. */
export function openWeekPlan(week: Week): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/plan', params: { week: week.startDate } });
}

export function openReview(week: Week): void {
  router.navigate({ pathname: '/review/[week]', params: { week: week.startDate } });
}

export function openRoleDetail(roleId: string): void {
  router.navigate({ pathname: '/roles/[id]', params: { id: roleId } });
}

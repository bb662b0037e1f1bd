import { clickButton, getTextbox } from '@/test/e2e/support/fixtures';
import { checkGoal, runOnboarding } from '@/test/e2e/support/flows';

const SUNDAY = '2027-01-17T18:00';
const LAST_WEEK_PLAN = '/plan?week=2027-01-04';

export const ONBOARDING_STATES = {
  'onboarding-1-introduction': { isCrowded: true },
  'onboarding-2-statement': { isCrowded: true, prepare: (page) => runOnboarding(page, 1) },
  'onboarding-3-no-roles': { prepare: (page) => runOnboarding(page, 2) },
  'onboarding-3-roles': {
    isCrowded: true,
    prepare: async (page) => {
      await runOnboarding(page, 3);
      await clickButton(page, 'Back');
    },
  },
  'onboarding-4-goals': { isCrowded: true, prepare: (page) => runOnboarding(page, 3) },
  'onboarding-5-reminder': { isCrowded: true, prepare: (page) => runOnboarding(page, 4) },
  'onboarding-replay': { scenario: 'six-months', path: '/replay' },
};

export const TODAY_STATES = {
  today: { scenario: 'six-months' },
  'today-first-day': { scenario: 'first-day' },
  'today-no-goals': { scenario: 'empty-week', isCrowded: true },
  'today-day-complete': { scenario: 'day-complete' },
  'today-week-complete': { scenario: 'week-complete', now: SUNDAY },
  'today-review-due': { scenario: 'review-due' },
  'today-longest-text': { scenario: 'max-length-text', isCrowded: true },
  'today-already-checked': {
    scenario: 'six-months',
    prepare: (page) => page.getByRole('checkbox', { checked: true }).first().click(),
  },
  'today-failed-write': {
    scenario: 'six-months',
    prepare: async (page) => {
      await page.evaluate(() => window.devControls.failNextWrite());
      await page.getByRole('checkbox', { checked: false }).first().click();
    },
  },
  milestone: {
    scenario: 'six-day-streak',
    isCrowded: true,
    prepare: async (page) => {
      await checkGoal(page, 'Stretch for ten minutes');
      await page.getByTestId('milestone-overlay').waitFor();
    },
  },
};

const openNewGoal = (page) => clickButton(page, 'Add goal for Friend');
const openFirstGoal = (page) =>
  page
    .getByRole('button', { name: /^Edit / })
    .first()
    .click();

export const PLAN_STATES = {
  plan: { scenario: 'six-months', path: '/plan' },
  'plan-empty-week': { scenario: 'empty-week', path: '/plan' },
  'plan-future-week': { scenario: 'first-day', path: '/plan?week=2027-01-18' },
  'plan-past-week': { scenario: 'review-due', path: LAST_WEEK_PLAN },
  'plan-reviewed-week': { scenario: 'six-months', path: LAST_WEEK_PLAN, isCrowded: true },
  'plan-archived-role': { scenario: 'six-months', path: '/plan?week=2026-08-03' },
  'plan-longest-text': { scenario: 'max-length-text', path: '/plan', isCrowded: true },
  'goal-new': { scenario: 'six-months', path: '/plan', prepare: openNewGoal },
  'goal-longest-text': {
    scenario: 'max-length-text',
    path: '/plan',
    isCrowded: true,
    prepare: openFirstGoal,
  },
  'goal-limit': {
    scenario: 'six-months',
    path: '/plan',
    prepare: (page) => clickButton(page, 'Add goal for Self'),
  },
  'goal-field-error': {
    scenario: 'six-months',
    path: '/plan',
    prepare: async (page) => {
      await openNewGoal(page);
      await clickButton(page, 'Add goal');
    },
  },
  'goal-discard': {
    scenario: 'six-months',
    path: '/plan',
    prepare: async (page) => {
      await openNewGoal(page);
      await getTextbox(page, 'What will you do?').fill('Call an old friend');
      await clickButton(page, 'Close');
    },
  },
  'goal-delete': {
    scenario: 'six-months',
    path: '/plan',
    prepare: async (page) => {
      await openFirstGoal(page);
      await clickButton(page, 'Delete goal');
    },
  },
};

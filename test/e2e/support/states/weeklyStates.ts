import { clickButton, getTextbox } from '@/test/e2e/support/fixtures';
import { continueReviewTo } from '@/test/e2e/support/flows';

const LAST_WEEK_REVIEW = { scenario: 'review-due', path: '/review/2027-01-04' };
const LONGEST_REVIEW = { scenario: 'max-length-text', path: '/review/2027-01-11', isCrowded: true };

export const REVIEW_STATES = {
  'review-1-look-back': LAST_WEEK_REVIEW,
  'review-1-early-longest-text': LONGEST_REVIEW,
  'review-1-no-goals': { scenario: 'empty-week', path: '/review/2027-01-11' },
  'review-2-reflect': {
    ...LAST_WEEK_REVIEW,
    isCrowded: true,
    prepare: (page) => continueReviewTo(page, 2),
  },
  'review-3-reconnect': {
    ...LAST_WEEK_REVIEW,
    isCrowded: true,
    prepare: (page) => continueReviewTo(page, 3),
  },
  'review-4-plan': { ...LAST_WEEK_REVIEW, prepare: (page) => continueReviewTo(page, 4) },
  'review-4-longest-text': { ...LONGEST_REVIEW, prepare: (page) => continueReviewTo(page, 4) },
  'review-export-offer': {
    ...LAST_WEEK_REVIEW,
    prepare: async (page) => {
      await continueReviewTo(page, 4);
      await clickButton(page, 'Save review');
      await page.getByRole('dialog').waitFor();
    },
  },
  'review-future-week': { scenario: 'six-months', path: '/review/2027-01-18' },
  journal: { scenario: 'six-months', path: '/journal', isCrowded: true },
  'journal-empty': { scenario: 'first-day', path: '/journal' },
  'journal-no-results': {
    scenario: 'six-months',
    path: '/journal',
    prepare: (page) => page.getByLabel('Search your reflections').fill('volcano'),
  },
};

const openFirstRole = (page) =>
  page
    .getByTestId(/^role-health-/)
    .first()
    .click();

export const PROGRESS_STATES = {
  progress: { scenario: 'six-months', path: '/progress', isCrowded: true },
  'progress-first-day': { scenario: 'first-day', path: '/progress' },
  'progress-longest-text': { scenario: 'max-length-text', path: '/progress', isCrowded: true },
  'progress-day-sheet': {
    scenario: 'six-months',
    path: '/progress',
    isCrowded: true,
    prepare: (page) => page.getByTestId('heatmap-cell-2027-01-12').click(),
  },
  'role-detail': { scenario: 'six-months', path: '/progress', prepare: openFirstRole },
  'role-detail-first-day': { scenario: 'first-day', path: '/progress', prepare: openFirstRole },
  'role-detail-longest-text': {
    scenario: 'max-length-text',
    path: '/progress',
    isCrowded: true,
    prepare: openFirstRole,
  },
  'role-unknown': { scenario: 'six-months', path: '/roles/unknown' },
};

export const PURPOSE_AND_ROLE_STATES = {
  purpose: { scenario: 'six-months', path: '/purpose' },
  'purpose-no-statement': { scenario: 'first-day', path: '/purpose' },
  'purpose-longest-text': { scenario: 'max-length-text', path: '/purpose', isCrowded: true },
  'purpose-edit': {
    scenario: 'six-months',
    path: '/purpose',
    prepare: (page) => clickButton(page, 'Edit purpose'),
  },
  'purpose-version': {
    scenario: 'six-months',
    path: '/purpose',
    prepare: (page) =>
      page
        .getByTestId(/^statement-version-/)
        .first()
        .click(),
  },
  roles: { scenario: 'six-months', path: '/roles' },
  'roles-longest-text': { scenario: 'max-length-text', path: '/roles', isCrowded: true },
  'role-duplicate-name': {
    scenario: 'six-months',
    path: '/roles',
    isCrowded: true,
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Add role' }).first().click();
      await getTextbox(page, 'Name').fill('self');
      await page.getByTestId('role-save').click();
    },
  },
  'role-archive': {
    scenario: 'six-months',
    path: '/roles',
    prepare: async (page) => {
      await clickButton(page, 'Edit Professional');
      await clickButton(page, 'Archive');
    },
  },
};

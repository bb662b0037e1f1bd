import { screen, within } from 'expo-router/testing-library';

import { MILESTONE_DEFINITIONS } from '@/domain/milestones';
import {
  buildDocumentWithGoals,
  buildShownMilestones,
  WEEK_START_DATE,
} from '@/test/support/builders';
import { press, pressButton, renderApp } from '@/test/support/renderApp';

export const SUNDAY_EVENING = '2027-01-17T18:00';
export const NEXT_WEEK_START_DATE = '2027-01-18';
export const REVIEW_URL = `/review/${WEEK_START_DATE}`;

/** Both outcomes are preselected: Read is done, and Walk is partly done. */
const STARTED_GOALS = [
  { title: 'Read', targetCount: 1, dates: ['2027-01-11'] },
  { title: 'Walk', targetCount: 3, dates: ['2027-01-12'] },
];

/** Builds a document in which neither a milestone nor the export offer covers the screen. */
export function buildReviewDocument(goals = STARTED_GOALS, overrides = {}) {
  const milestones = buildShownMilestones(MILESTONE_DEFINITIONS.map(({ key }) => key));
  const deviceState = { exportOfferedAt: '2027-01-10T12:00:00.000Z' };
  return buildDocumentWithGoals(goals, { milestones, deviceState, ...overrides });
}

function buildDraft(overrides = {}) {
  return {
    weekStartDate: WEEK_START_DATE,
    stepIndex: 0,
    outcomes: {},
    wentWell: '',
    toChange: '',
    newGoals: [],
    ...overrides,
  };
}

/** Launches the app on the review of the week of 01-11, with a draft at `stepIndex`. */
export function renderReview({
  document = buildReviewDocument(),
  now = SUNDAY_EVENING,
  ...draftOverrides
} = {}) {
  const reviewDrafts = [buildDraft(draftOverrides)];
  return renderApp({ document: { ...document, reviewDrafts }, now, url: REVIEW_URL });
}

export function getOutcomeOption(title, name) {
  return within(screen.getByLabelText(`How “${title}” went`)).getByRole('radio', { name });
}

export function chooseOutcome(title, name) {
  return press(getOutcomeOption(title, name));
}

export async function continueToPlan() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export async function readNextWeekGoals(app) {
  const { goals } = await app.readDocument();
  return goals.filter((goal) => goal.weekStartDate === NEXT_WEEK_START_DATE);
}

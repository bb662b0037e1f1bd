import { screen, within } from 'expo-router/testing-library';
import { processColor } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import * as heatmap from '@/domain/heatmap';
import {
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  TODAY,
} from '@/test/support/builders';
import { press, pressButton, renderApp } from '@/test/support/renderApp';

const LAST_WEEK = '2027-01-04';

function renderProgress(document) {
  return renderApp({ document, url: '/progress' });
}

it('acceptance check 6: a role with no goals for 2 weeks shows red, with the reason', async () => {
  const document = buildDocumentWithGoals([
    { weekStartDate: '2026-12-21', dates: buildDates('2026-12-21', 2) },
  ]);
  await renderProgress(document);

  const row = within(screen.getByTestId(`role-health-${document.roles[0].id}`));
  expect(row.getByText('Needs care')).toHaveStyle({ color: THEME_COLORS.light.danger });
  expect(row.getByText('67%')).toBeOnTheScreen();
  expect(row.getByText(/No goals for two weeks/)).toBeOnTheScreen();
});

it('does not ask for a plan from a red role that has one this week', async () => {
  const document = buildDocumentWithGoals([{}]);
  await renderProgress(document);

  const row = within(screen.getByTestId(`role-health-${document.roles[0].id}`));
  expect(row.getByText('Needs care')).toBeOnTheScreen();
  expect(row.getByText('Planned again after a break. Keep it going.')).toBeOnTheScreen();
});

it('acceptance check 7: a day with 4 completions is darkest, and a tap lists them', async () => {
  const date = '2027-01-12';
  const titles = ['Walk', 'Swim', 'Read', 'Cook'];
  const roles = [buildRole(), buildRole({ name: 'Parent', order: 1 })];
  await renderProgress(
    buildDocumentWithGoals(
      titles.map((title, index) => ({ title, role: roles[index % 2], dates: [date] })),
      { roles },
    ),
  );
  expect(screen.getByTestId(`heatmap-shade-${date}`).props.fill.payload).toBe(
    processColor(THEME_COLORS.light.heatmap3),
  );

  await press(screen.getByTestId(`heatmap-cell-${date}`));
  expect(screen.getByRole('heading', { name: 'Tuesday 12 January' })).toBeOnTheScreen();
  expect(screen.getByText('4 check-ins')).toBeOnTheScreen();
  titles.forEach((title) => expect(screen.getByText(title)).toBeOnTheScreen());
});

it('acceptance check 8: 40% last week and 60% this week show +20', async () => {
  const document = buildDocumentWithGoals([
    { weekStartDate: LAST_WEEK, targetCount: 5, dates: buildDates(LAST_WEEK, 2) },
    { targetCount: 5, dates: buildDates('2027-01-11', 3) },
  ]);
  await renderProgress(document);

  expect(within(screen.getByTestId('week-delta')).getByText('+20')).toBeOnTheScreen();
  const row = within(screen.getByTestId(`role-comparison-${document.roles[0].id}`));
  expect(row.getByText('60% · 3/5')).toBeOnTheScreen();
  expect(row.getByText('was 40% · 2/5')).toBeOnTheScreen();
  expect(row.getByLabelText('Up 20 points')).toBeOnTheScreen();
});

it('explains every card on the first day', async () => {
  const roles = [buildRole({ createdAt: `${TODAY}T08:00:00.000Z` })];
  await renderProgress(buildDocument({ roles }));

  [
    'Check in today to begin',
    'End a week at 50% or more and review it',
    'Each day you check in fills a square.',
    /After your first full week/,
    /Plan a goal or two/,
    'Your weekly reviews will collect here',
    'Complete one goal to earn your first medal.',
  ].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  expect(screen.getAllByLabelText(/, locked, 0 of/)).toHaveLength(11);
  expect(screen.queryByTestId('week-delta')).toBeNull();
});

it('shows both streaks with their bests', async () => {
  const dates = [...buildDates(LAST_WEEK, 4), '2027-01-12'];
  const reviews = ['2026-12-07', '2026-12-14', '2026-12-21', '2026-12-28'].map(
    (weekStartDate, index) => buildReview({ weekStartDate, completionPct: index === 2 ? 49 : 50 }),
  );
  await renderProgress(buildDocumentWithActivity(dates, { reviews }));

  expect(screen.getByTestId('daily-streak-current')).toHaveTextContent('1');
  expect(screen.getByTestId('daily-streak-best')).toHaveTextContent('4');
  expect(screen.getByTestId('weekly-streak-current')).toHaveTextContent('1');
  expect(screen.getByTestId('weekly-streak-best')).toHaveTextContent('2');
});

it('opens the day sheet from a full-size row, and steps no further than today', async () => {
  await renderProgress(buildDocumentWithActivity(['2027-01-12']));

  await pressButton(/See each day/);
  expect(screen.getByText('No check-ins')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();

  await pressButton('Previous day');
  expect(screen.getByText('Walk')).toBeOnTheScreen();

  await pressButton('Next day');
  expect(screen.getByRole('heading', { name: 'Wednesday 13 January' })).toBeOnTheScreen();
});

it('keeps an archived role in the comparison and the day sheet, but not in role health', async () => {
  const roles = [buildRole({ name: 'Coach', archived: true }), buildRole({ order: 1 })];
  await renderProgress(buildDocumentWithGoals([{ dates: [TODAY] }], { roles }));

  expect(screen.queryByTestId(`role-health-${roles[0].id}`)).toBeNull();
  const row = within(screen.getByTestId(`role-comparison-${roles[0].id}`));
  expect(row.getByText('Archived')).toBeOnTheScreen();
  await press(screen.getByTestId(`heatmap-cell-${TODAY}`));
  expect(screen.getByText('Coach · Archived')).toBeOnTheScreen();
});

it('opens the review of last week while that has goals and no review', async () => {
  const app = await renderProgress(buildDocumentWithGoals([{ weekStartDate: LAST_WEEK }]));
  await pressButton('Review week');
  expect(app.getPathname()).toBe(`/review/${LAST_WEEK}`);
});

it('offers the journal but no review once the week is reviewed', async () => {
  const app = await renderProgress(buildDocument({ reviews: [buildReview()] }));
  expect(screen.queryByText('Review week')).toBeNull();
  await pressButton(/1 review/);
  expect(app.getPathname()).toBe('/journal');
});

it('derives nothing while hidden, and is current when shown again', async () => {
  const document = buildDocumentWithGoals([{}]);
  await renderProgress(document);
  await press(screen.getByTestId('tab-today'));
  const buildHeatmap = jest.spyOn(heatmap, 'buildHeatmap');

  await press(screen.getByTestId(`goal-check-${document.goals[0].id}`));
  expect(buildHeatmap).not.toHaveBeenCalled();

  await press(screen.getByTestId('tab-progress'));
  expect(buildHeatmap).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 check-in')).toBeOnTheScreen();
});

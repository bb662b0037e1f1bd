import { screen } from 'expo-router/testing-library';

import { buildDocumentWithGoals } from '@/test/support/builders';
import { press, renderApp } from '@/test/support/renderApp';

const mockRecordRender = jest.fn();

/** Wraps the module's component in a Profiler that reports each commit inside it. */
function mockWithProfiler(modulePath, exportName, getId) {
  const { Profiler } = require('react');
  const { jsx } = require('react/jsx-runtime');
  const Component = jest.requireActual(modulePath)[exportName];
  return {
    [exportName]: (props) =>
      jsx(Profiler, {
        id: getId(props),
        onRender: mockRecordRender,
        children: jsx(Component, { ...props }),
      }),
  };
}

jest.mock('@/components/today/GoalRow', () =>
  mockWithProfiler('@/components/today/GoalRow', 'GoalRow', ({ goal }) => `today ${goal.title}`),
);
jest.mock('@/components/plan/PlanGoalRow', () =>
  mockWithProfiler(
    '@/components/plan/PlanGoalRow',
    'PlanGoalRow',
    ({ goal }) => `plan ${goal.title}`,
  ),
);
jest.mock('@/components/progress/ActivitySection', () =>
  mockWithProfiler('@/components/progress/ActivitySection', 'ActivitySection', () => 'heatmap'),
);

it('re-renders no other goal row and no hidden chart on a check-off', async () => {
  const document = buildDocumentWithGoals([
    { title: 'Walk' },
    { title: 'Swim', dates: ['2027-01-11'] },
  ]);
  await renderApp({ document });
  for (const tabId of ['tab-week-plan', 'tab-progress', 'tab-today'])
    await press(screen.getByTestId(tabId));
  mockRecordRender.mockClear();

  await press(screen.getByRole('checkbox', { name: /^Walk/ }));

  const renderedIds = new Set(mockRecordRender.mock.calls.map(([id]) => id));
  expect(renderedIds).toEqual(new Set(['today Walk', 'plan Walk']));
});

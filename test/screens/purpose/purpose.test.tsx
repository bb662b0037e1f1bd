import { screen } from 'expo-router/testing-library';

import { buildDocument, buildStatement } from '@/test/support/builders';
import { enterText, pressButton, renderApp } from '@/test/support/renderApp';

const STATEMENT_LABEL = 'In your own words';
const current = buildStatement({ text: 'Be present.' });

function renderPurpose(statements) {
  return renderApp({ document: buildDocument({ statements }), url: '/purpose' });
}

it('saves a first statement from the invitation', async () => {
  await renderPurpose([]);

  await pressButton('Write your purpose');
  await enterText(STATEMENT_LABEL, 'Be kind.');
  await pressButton('Save');

  expect(screen.getByTestId('statement-text')).toHaveTextContent('Be kind.');
});

it('lists the previous wording as an earlier version after an edit', async () => {
  await renderPurpose([current]);

  await pressButton('Edit purpose');
  await enterText(STATEMENT_LABEL, 'Be kind.');
  await pressButton('Save');

  expect(screen.getByTestId(`statement-version-${current.id}`)).toHaveTextContent(/Be present\./);
});

it('restores an earlier version as a new version', async () => {
  const earlier = buildStatement({ text: 'Live well.', isCurrent: false });
  const { readDocument } = await renderPurpose([earlier, current]);

  await pressButton(/Live well\./);
  await pressButton('Restore this version');

  expect((await readDocument()).statements).toMatchObject([
    earlier,
    { text: 'Be present.', isCurrent: false },
    { text: 'Live well.', isCurrent: true },
  ]);
});

it('asks before discarding an edit', async () => {
  await renderPurpose([current]);
  await pressButton('Edit purpose');
  await enterText(STATEMENT_LABEL, 'Be kind.');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(STATEMENT_LABEL)).toHaveDisplayValue('Be kind.');
});

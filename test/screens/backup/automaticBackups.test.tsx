import { screen } from 'expo-router/testing-library';

import { confirmDialog, renderSettings } from '@/test/screens/backup/backupHelpers';
import { buildReviewDocument, renderReview } from '@/test/screens/review/reviewHelpers';
import { buildDocument, buildShownMilestones } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { advanceTime, pressButton, resumeAt } from '@/test/support/renderApp';

const AUTOMATIC_ROW = /^Automatic backups/;

it('offers no directory features without directory access', async () => {
  await renderSettings(buildDocument(), createFakeServices({ backupDirectoryAccess: null }));
  expect(screen.queryByRole('button', { name: AUTOMATIC_ROW })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Save to a folder' })).toBeNull();
});

describe('with directory access', () => {
  async function enableAutomaticBackups() {
    const app = await renderSettings(buildDocument(), createFakeServices());
    await pressButton(AUTOMATIC_ROW);
    await pressButton('Choose a folder');
    return app;
  }

  it('saves a backup to a picked directory', async () => {
    const { services } = await renderSettings(buildDocument(), createFakeServices());
    await pressButton('Save to a folder');
    expect([...services.backupDirectoryAccess.files.keys()]).toEqual([
      'weekstone-backup-2027-01-13.json',
    ]);
  });

  it('shows the directory and the last success', async () => {
    await enableAutomaticBackups();
    expect(screen.getByText('Backups')).toBeOnTheScreen();
    expect(screen.getByText('Last backup 13 Jan 2027 at 10:00')).toBeOnTheScreen();
  });

  it('shows a failed backup in Settings', async () => {
    const { services } = await enableAutomaticBackups();
    await pressButton('Close');
    services.backupDirectoryAccess.setAvailable(false);
    await resumeAt(services, '2027-01-20T10:00');
    await advanceTime(5000);
    expect(screen.getByText('The last backup failed')).toBeOnTheScreen();
  });

  it('turns automatic backups off', async () => {
    const app = await enableAutomaticBackups();
    await pressButton('Turn off');
    expect((await app.readDocument()).deviceState).not.toHaveProperty('backupDirectory');
  });
});

it('offers an export after a review, once its milestone overlay is dismissed', async () => {
  const milestones = buildShownMilestones(['first_goal']);
  const document = buildReviewDocument(undefined, { milestones, deviceState: {} });
  const { services } = await renderReview({ document, stepIndex: 3 });

  await pressButton('Save review');
  await advanceTime(1000);
  expect(screen.queryByText('Export a backup', { includeHiddenElements: true })).toBeNull();
  await pressButton('Keep going');
  await confirmDialog();
  expect(services.backupFiles.sharedFiles).toHaveLength(1);
});

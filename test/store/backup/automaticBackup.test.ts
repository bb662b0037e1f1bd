import { range } from 'es-toolkit/math';

import { addCalendarDays } from '@/domain/dates';
import { importText, resumeOn } from '@/test/store/backup/backupHelpers';
import { buildBackupText } from '@/test/support/backupFixtures';
import {
  buildDocument,
  buildReview,
  buildShownMilestones,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';
import { advanceTime, launchStore } from '@/test/support/launchStore';

const milestones = buildShownMilestones(['first_review']);

function getFileName(date) {
  return `weekstone-backup-${date}-auto.json`;
}

async function launchWithDirectory() {
  const app = await launchStore({ document: buildDocument({ milestones }) });
  await app.actions.chooseBackupDirectory();
  const access = app.services.backupDirectoryAccess;
  return { ...app, access, listFileNames: () => [...access.files.keys()] };
}

async function resumeWeekly(app, weekOffsets) {
  for (const offset of weekOffsets) await resumeOn(app, addCalendarDays(TODAY, 7 * offset));
}

describe('an automatic backup', () => {
  it('is written when the directory is chosen', async () => {
    expect((await launchWithDirectory()).listFileNames()).toEqual([getFileName(TODAY)]);
  });

  it('is written after a review, and contains it', async () => {
    const app = await launchWithDirectory();
    await resumeOn(app, '2027-01-17');
    await app.actions.saveReview(WEEK_INDEX);
    await advanceTime();
    expect(JSON.parse(app.access.files.get(getFileName('2027-01-17'))).reviews).toHaveLength(1);
  });

  it('is not triggered by the reviews of an import', async () => {
    const app = await launchWithDirectory();
    await importText(app, buildBackupText(buildDocument({ reviews: [buildReview()] })));
    expect(app.listFileNames()).toHaveLength(1);
  });

  it('is written again after 7 days and not after 6', async () => {
    const app = await launchWithDirectory();
    await resumeOn(app, '2027-01-19');
    await resumeOn(app, '2027-01-20');
    expect(app.listFileNames()).toEqual([TODAY, '2027-01-20'].map(getFileName));
  });

  it('records a failure, and clears it when the next foreground succeeds', async () => {
    const app = await launchWithDirectory();
    app.access.setAvailable(false);
    await app.actions.saveReview(WEEK_INDEX);
    await advanceTime();
    expect((await app.readDocument()).deviceState).toHaveProperty('automaticBackupFailedAt');

    app.access.setAvailable(true);
    await resumeOn(app, '2027-01-14');
    expect((await app.readDocument()).deviceState).not.toHaveProperty('automaticBackupFailedAt');
  });

  it.each(['disableAutomaticBackups', 'eraseAllData'])('stops after %s', async (actionName) => {
    const app = await launchWithDirectory();
    await app.actions[actionName]();
    await resumeWeekly(app, [1]);
    expect(app.listFileNames()).toEqual([getFileName(TODAY)]);
  });
});

describe('the backup directory', () => {
  it("keeps the app's newest 8 files and every other file", async () => {
    const app = await launchWithDirectory();
    const otherNames = ['weekstone-backup-2026-01-01.json', getFileName('2026-01-01')];
    otherNames.forEach((name) => app.access.files.set(name, 'other'));
    await resumeWeekly(app, range(1, 10));

    const ownNames = range(2, 10).map((offset) => getFileName(addCalendarDays(TODAY, 7 * offset)));
    expect(app.listFileNames()).toEqual([...otherNames, ...ownNames]);
  });

  it('loses a file at the next backup when its deletion failed', async () => {
    const app = await launchWithDirectory();
    jest.spyOn(app.access, 'deleteFile').mockRejectedValueOnce(new Error('Busy'));
    await resumeWeekly(app, range(1, 10));
    expect(app.listFileNames()).toHaveLength(8);
  });

  it('starts a new list of files when it changes', async () => {
    const app = await launchWithDirectory();
    await resumeWeekly(app, [1]);
    app.access.directory.uri = 'memory://Other';
    app.access.files.clear();
    await app.actions.chooseBackupDirectory();
    expect(app.getDocument().deviceState.automaticBackupFileNames).toEqual([
      getFileName('2027-01-20'),
    ]);
  });

  it('stays chosen when the picker is cancelled', async () => {
    const app = await launchWithDirectory();
    app.access.cancelNextPick();
    await app.actions.chooseBackupDirectory();
    expect(app.getDocument().deviceState.backupDirectory).toEqual(app.access.directory);
  });
});

describe('the export offer', () => {
  async function saveReviewAndClaimOffer(app) {
    await app.actions.saveReview(WEEK_INDEX);
    return app.actions.claimExportOffer();
  }

  it.each([
    ['exportOfferedAt', 29, false],
    ['exportOfferedAt', 30, true],
    ['automaticBackupSucceededAt', 29, false],
    ['automaticBackupSucceededAt', 30, true],
  ])('with %s %i days ago is due: %s', async (field, dayCount, isDue) => {
    const deviceState = { [field]: `${addCalendarDays(TODAY, -dayCount)}T12:00:00.000Z` };
    const app = await launchStore({ document: buildDocument({ milestones, deviceState }) });
    expect(await saveReviewAndClaimOffer(app)).toBe(isDue);
  });

  it('is made only once', async () => {
    const app = await launchStore({ document: buildDocument({ milestones }) });
    await saveReviewAndClaimOffer(app);
    expect(await app.actions.claimExportOffer()).toBe(false);
  });

  it.each([
    ['skipped when the backup of this review succeeds', true],
    ['made when the backup of this review fails', false],
  ])('is %s', async (_description, isAvailable) => {
    const deviceState = { backupDirectory: { uri: 'memory://Backups', name: 'Backups' } };
    const app = await launchStore({ document: buildDocument({ milestones, deviceState }) });
    app.services.backupDirectoryAccess.setAvailable(isAvailable);
    expect(await saveReviewAndClaimOffer(app)).toBe(!isAvailable);
  });
});

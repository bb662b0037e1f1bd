import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';

import { BackupError } from '@/domain/backup/backupError';
import { awardMilestones } from '@/domain/milestones';
import { documentSchema } from '@/domain/schemas';
import { describeBackupError } from '@/store/backup/describeBackupError';
import { reachableDocumentArbitrary } from '@/test/support/arbitraries';
import { buildBackupText, parseBackupText, readFixture } from '@/test/support/backupFixtures';
import { buildContext } from '@/test/support/builders';
import { findViolatedInvariants } from '@/test/support/invariants';

const SEED = 20270113;
const TEXT = readFixture('version1/backup.json').trim();

/** The format allows these in a file, although the app's own commands never produce them. */
const OPTIONAL_INVARIANTS = [
  'every completion is in the week of its goal',
  'a goal has an outcome exactly when its week is reviewed',
  'a review stores the percentage of its week',
];

/** Returns `[path, value]` for every value nested in `parent`. */
function listEntries(parent, parentPath = []) {
  if (typeof parent !== 'object') return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [[path, value], ...listEntries(value, path)];
  });
}

async function expectRejectedOrValid(text) {
  const result = await parseBackupText(text).catch((error) => error);
  if (result instanceof Error) {
    expect(result).toBeInstanceOf(BackupError);
    expect(describeBackupError(result)).not.toMatch(/undefined|\[missing/);
    return;
  }
  const document = awardMilestones(result.document, { shown: true }, buildContext());
  expect(documentSchema.parse(document)).toEqual(document);
  expect(OPTIONAL_INVARIANTS).toEqual(expect.arrayContaining(findViolatedInvariants(document)));
}

it('export then import is the identity for any reachable document', async () => {
  await fc.assert(
    fc.asyncProperty(reachableDocumentArbitrary, async (document) => {
      const bytes = Buffer.from(buildBackupText(document));
      const backup = await parseBackupText(bytes.toString());
      expect(backup.document).toEqual({ ...document, deviceState: {} });
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it('a file that is truncated at any index is rejected', async () => {
  for (let length = 1; length < TEXT.length; length += 1) {
    await expect(parseBackupText(TEXT.slice(0, length))).rejects.toMatchObject({ code: 'notJson' });
  }
});

it('a file with replaced values is rejected with a cause or imported valid', async () => {
  const entries = listEntries(JSON.parse(TEXT));
  const mutation = fc.tuple(
    fc.constantFrom(...entries.map(([path]) => path)),
    fc.oneof(
      fc.constantFrom(...entries.map(([, value]) => value)),
      fc.constantFrom(undefined, null, -1, 1e21, '0000-01-02', '9999-12-27', '__proto__'),
      fc.jsonValue({ maxDepth: 1 }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(mutation, ([path, value]) =>
      expectRejectedOrValid(JSON.stringify(set(JSON.parse(TEXT), path, value))),
    ),
    { seed: SEED, numRuns: 2000 },
  );
});

it('a file with a replaced character is rejected with a cause or imported valid', async () => {
  const character = fc.oneof(fc.nat(9).map(String), fc.string({ unit: 'binary', maxLength: 1 }));
  await fc.assert(
    fc.asyncProperty(fc.nat(TEXT.length - 1), character, (index, replacement) =>
      expectRejectedOrValid(TEXT.slice(0, index) + replacement + TEXT.slice(index + 1)),
    ),
    { seed: SEED, numRuns: 2000 },
  );
});

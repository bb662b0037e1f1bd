import { parseBackupValue } from '@/domain/backup/backupError';
import { createEmptyDocument } from '@/domain/document';
import { documentSchema } from '@/domain/schemas';

const EMPTY_DOCUMENT = createEmptyDocument('mon', '2027-01-13T12:00:00.000Z');
const GOAL_ID = 'abcdef00-0000-4000-8000-000000000001';

function parseChanges(changes) {
  return parseBackupValue(documentSchema, { ...EMPTY_DOCUMENT, ...changes });
}

function parseProfile(changes) {
  return parseChanges({ profile: { ...EMPTY_DOCUMENT.profile, ...changes } }).profile;
}

function parseOutcomes(outcomes) {
  const draft = {
    weekStartDate: '2027-01-11',
    stepIndex: 0,
    outcomes,
    wentWell: '',
    toChange: '',
    newGoals: [],
  };
  return parseChanges({ reviewDrafts: [draft] }).reviewDrafts[0].outcomes;
}

describe('a datetime', () => {
  it.each([
    '2027-01-13T12:00:00+24:00',
    '2027-01-13T12:00:00+00:60',
    '2027-01-13T12:00:00+9999',
    '0000-01-01T00:00:00+01:00',
  ])('is rejected as %s', (createdAt) => {
    expect(() => parseProfile({ createdAt })).toThrow('code=invalidDateTime');
  });

  it('is accepted without seconds', () => {
    const { createdAt } = parseProfile({ createdAt: '2027-01-13T12:00Z' });
    expect(createdAt).toBe('2027-01-13T12:00:00.000Z');
  });
});

it.each(['07:30:00', '7:30', '07:60'])('rejects the reminder time %s', (morningTime) => {
  const reminders = { ...EMPTY_DOCUMENT.reminders, morningTime };
  expect(() => parseChanges({ reminders })).toThrow('code=invalidTime');
});

it.each([
  [2 ** 53, `code=numberTooLarge values={"maximum":${Number.MAX_SAFE_INTEGER}`],
  [-(2 ** 53), `code=numberTooSmall values={"minimum":${Number.MIN_SAFE_INTEGER}`],
  [Infinity, 'code=expectedInteger'],
])('rejects the unsafe integer %d', (onboardingStep, expected) => {
  expect(() => parseProfile({ onboardingStep })).toThrow(expected);
});

it('lists the choices for an enum value that is not text', () => {
  expect(() => parseProfile({ theme: 3 })).toThrow('"choices":"system, light, dark"');
});

it('reports a null enum value as missing', () => {
  expect(() => parseProfile({ theme: null })).toThrow('code=missingField');
});

it.each([
  ['1', 'code=invalidChoice values={"choices":"1"'],
  [null, 'code=missingField'],
])('rejects schemaVersion=%j', (schemaVersion, expected) => {
  expect(() => parseChanges({ schemaVersion })).toThrow(expected);
});

describe('the outcomes of a draft', () => {
  it('store an upper-case key in lower case', () => {
    expect(parseOutcomes({ [GOAL_ID.toUpperCase()]: 'done' })).toEqual({ [GOAL_ID]: 'done' });
  });

  it('reject a key that is not an id', () => {
    expect(() => parseOutcomes({ first: 'done' })).toThrow('code=invalidField');
  });

  it('drop a __proto__ key', () => {
    const outcomes = JSON.parse(`{"__proto__":{"first":"done"},"${GOAL_ID}":"done"}`);
    expect(parseOutcomes(outcomes)).toStrictEqual({ [GOAL_ID]: 'done' });
  });
});

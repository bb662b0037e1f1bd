import { parseRecord } from '@/domain/ruleViolation';
import { goalSchema, reviewSchema, roleSchema, statementSchema } from '@/domain/schemas';
import { buildGoal, buildReview, buildRole, buildStatement } from '@/test/support/builders';

const role = buildRole();
const goal = buildGoal(role);

describe.each([
  ['name', 30, roleSchema, role],
  ['title', 80, goalSchema, goal],
  ['note', 300, goalSchema, goal],
  ['wentWell', 1000, reviewSchema, buildReview()],
  ['toChange', 1000, reviewSchema, buildReview()],
  ['text', 2000, statementSchema, buildStatement()],
])('%s, limited to %i characters,', (field, maxLength, schema, record) => {
  function parseText(text) {
    return parseRecord(schema, { ...record, [field]: text })[field];
  }

  it.each(['a', '👨‍👩‍👧‍👦'])('accepts the limit in %s after trimming', (character) => {
    const text = character.repeat(maxLength);
    expect(parseText(` ${text} `)).toBe(text);
  });

  it.each(['a', '👨‍👩‍👧‍👦'])('refuses one more %s, naming the limit', (character) => {
    expect(() => parseText(character.repeat(maxLength + 1))).toThrow(
      `code=textTooLong values={"maxLength":${maxLength}}`,
    );
  });
});

describe('goalSchema', () => {
  it.each([
    { targetCount: 1 },
    { targetCount: 7 },
    { weekStartDate: '2027-01-10' },
    { plannedDays: [0, 6] },
  ])('accepts %j', (fields) => {
    expect(goalSchema.parse({ ...goal, ...fields })).toMatchObject(fields);
  });

  it.each([
    ['id', 'goal-1'],
    ['targetCount', 1.5],
    ['targetCount', '3'],
    ['outcome', 'skipped'],
    ['weekStartDate', '2027-01-12'],
    ['weekStartDate', '2027-02-29'],
    ['weekStartDate', 'next Monday'],
    ['createdAt', '2027-01-13'],
    ['createdAt', '2027-02-30T12:00:00Z'],
    ['createdAt', '9999-12-31T23:00:00-05:00'],
  ])('refuses %s=%j, naming the field', (field, value) => {
    expect(() => parseRecord(goalSchema, { ...goal, [field]: value })).toThrow(
      `code=invalidValue values={"path":"${field}"}`,
    );
  });

  it('reads null optional fields as absent', () => {
    expect(
      goalSchema.parse({ ...goal, note: null, plannedDays: null, copiedFromId: null }),
    ).toEqual(goal);
  });

  it('drops unknown fields', () => {
    expect(goalSchema.parse({ ...goal, priority: 1 })).toEqual(goal);
  });

  it('stores an upper-case id in lower case', () => {
    const id = 'ABCDEF00-0000-4000-8000-000000000001';
    expect(goalSchema.parse({ ...goal, id }).id).toBe(id.toLowerCase());
  });

  it.each(['2027-01-13T12:00:00Z', '2027-01-13T13:00:00+01:00'])(
    'stores %s as UTC',
    (createdAt) => {
      expect(goalSchema.parse({ ...goal, createdAt }).createdAt).toBe('2027-01-13T12:00:00.000Z');
    },
  );
});

it.each([
  ['#DB2777', true],
  ['#db2777', true],
  ['#fff', true],
  ['DB2777', false],
  ['#DB277', false],
])('roleSchema with color=%s has success=%s', (color, expected) => {
  expect(roleSchema.safeParse({ ...role, color }).success).toBe(expected);
});

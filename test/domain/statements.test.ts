import { findCurrentStatement, getEarlierStatements, saveStatement } from '@/domain/statements';
import { buildContext, buildDocument, buildStatement } from '@/test/support/builders';

function saveTexts(texts, document = buildDocument()) {
  return texts.reduce((next, text) => saveStatement(next, { text }, buildContext()), document);
}

function getEarlierTexts(document) {
  return getEarlierStatements(document).map((statement) => statement.text);
}

it('makes the trimmed text the current statement', () => {
  expect(findCurrentStatement(saveTexts(['First', ' Second\n'])).text).toBe('Second');
});

it('keeps earlier versions, newest first', () => {
  expect(getEarlierTexts(saveTexts(['First', 'Second', 'Third']))).toEqual(['Second', 'First']);
});

it('orders imported versions by createdAt', () => {
  const statements = [
    buildStatement({ text: 'Newer', isCurrent: false, createdAt: '2026-11-01T12:00:00.000Z' }),
    buildStatement({ text: 'Older', isCurrent: false, createdAt: '2026-10-01T12:00:00.000Z' }),
  ];
  expect(getEarlierTexts(buildDocument({ statements }))).toEqual(['Newer', 'Older']);
});

it('creates no version for unchanged text', () => {
  const document = saveTexts(['First']);
  expect(saveTexts([' First '], document)).toBe(document);
});

it('restores an earlier version as a new version', () => {
  expect(saveTexts(['First', 'Second', 'First']).statements).toMatchObject([
    { text: 'First', isCurrent: false },
    { text: 'Second', isCurrent: false },
    { text: 'First', isCurrent: true },
  ]);
});

it.each([
  ['blank text', ' \n', 'textEmpty'],
  ['2001 characters', 'a'.repeat(2001), 'textTooLong'],
])('refuses %s', (_, text, code) => {
  expect(() => saveTexts([text])).toThrow(`code=${code}`);
});

describe('an imported statement with empty text', () => {
  const document = buildDocument({ statements: [buildStatement({ text: '' })] });

  it('counts as no current statement', () => {
    expect(findCurrentStatement(document)).toBeUndefined();
  });

  it('is not listed as an earlier version', () => {
    expect(getEarlierTexts(saveTexts(['First'], document))).toEqual([]);
  });
});

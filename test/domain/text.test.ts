import {
  countCharacters,
  getFirstCharacter,
  getFirstSentence,
  isEqualIgnoringCase,
} from '@/domain/text';

it.each([
  ['Walk', 4],
  ['  Walk \n', 4],
  ['👨‍👩‍👧‍👦', 1],
  ['🇩🇪🇯🇵', 2],
  ['Cafe\u0301', 4],
  ['読書 📚', 4],
  ['a\r\nb', 3],
])('countCharacters(%j) is %i', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it.each([
  ['Семья', 'С'],
  ['👨‍👩‍👧‍👦 Family', '👨‍👩‍👧‍👦'],
  ['E\u0301tudiant', 'E\u0301'],
  ['', ''],
])('getFirstCharacter(%j) is %j', (text, expected) => {
  expect(getFirstCharacter(text)).toBe(expected);
});

it.each([
  ['Be present for my family. Work well.', 'Be present for my family.'],
  ['Why wait for a better day? Start now.', 'Why wait for a better day?'],
  ['Be present. Do good work. Rest well.', 'Be present. Do good work.'],
  ['Uncompromising integrity. Always.', 'Uncompromising integrity. Always.'],
  ['Like Mr. Rogers, I want to be kind.', 'Like Mr. Rogers, I want to be kind.'],
  ['I want to be as kind as Mr. Rogers. Daily.', 'I want to be as kind as Mr. Rogers.'],
  ['Be present.\nWork well.', 'Be present.'],
  ['Be present', 'Be present'],
  ['Be present\nWork well', 'Be present'],
  ['Be present\r\nWork well', 'Be present'],
  ['Run 42.2 km one day. Then rest.', 'Run 42.2 km one day.'],
  ['1. Be present. Always.\n2. Work well.', '1. Be present. Always.'],
  ['家族を大切に。よく働く。', '家族を大切に。よく働く。'],
  [
    '家族と過ごす時間を何よりも大切にして生きる。よく働く。',
    '家族と過ごす時間を何よりも大切にして生きる。',
  ],
])('getFirstSentence(%j) is %j', (text, expected) => {
  expect(getFirstSentence(text)).toBe(expected);
});

it.each([
  ['Семья', 'СЕМЬЯ', true],
  ['Café', 'CAFE\u0301', true],
  ['Café', 'Cafe', false],
])('isEqualIgnoringCase(%j, %j) is %s', (first, second, expected) => {
  expect(isEqualIgnoringCase(first, second)).toBe(expected);
});

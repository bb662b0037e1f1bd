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
  ['Be present. Work well.', 'Be present.'],
  ['Why wait? Start now.', 'Why wait?'],
  ['Be present', 'Be present'],
  ['Be present\nWork well', 'Be present'],
  ['Be present\r\nWork well', 'Be present'],
  ['Run 42.2 km one day. Then rest.', 'Run 42.2 km one day.'],
  ['1. Be present. Always.\n2. Work well.', '1. Be present.'],
  ['家族を大切に。よく働く。', '家族を大切に。'],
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

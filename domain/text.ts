import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const MIN_SENTENCE_LENGTH = 20;
const MIN_SENTENCE_WORD_COUNT = 4;
const SENTENCE_END = /[.!?](?=\s)|[。！？]/g;
const ABBREVIATION_END = /\b(?:Mr|Mrs|Ms|Dr|St|e\.g|i\.e)\.$/;

/** Counts grapheme clusters of the trimmed `text`, so an emoji sequence has length 1. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // A string has no more graphemes than UTF-16 units, so most values skip segmentation.
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

export function getFirstCharacter(text: string): string {
  const [firstCharacter = ''] = splitGraphemes(text);
  return firstCharacter;
}

function isFragment(text: string): boolean {
  // Chinese and Japanese put no spaces between words, so only their length counts.
  const hasFewWords = /[.!?]$/.test(text) && text.split(/\s+/).length < MIN_SENTENCE_WORD_COUNT;
  return hasFewWords || countCharacters(text) < MIN_SENTENCE_LENGTH || ABBREVIATION_END.test(text);
}

/** Returns the first line of `text`, up to the first sentence end that leaves no fragment. */
export function getFirstSentence(text: string): string {
  const [line = ''] = text.split(/\r?\n/);
  const prefixes = [...line.matchAll(SENTENCE_END)].map(({ index }) => line.slice(0, index + 1));
  return prefixes.find((prefix) => !isFragment(prefix)) ?? line;
}

/** Returns a key that is equal for texts that differ only in case or Unicode normalization. */
export function foldCase(text: string): string {
  return text.normalize().toLowerCase();
}

export function isEqualIgnoringCase(first: string, second: string): boolean {
  return foldCase(first) === foldCase(second);
}

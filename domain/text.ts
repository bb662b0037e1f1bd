import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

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

/** Returns `text` up to its first line break or the end of its first sentence. */
export function getFirstSentence(text: string): string {
  // A leading list number such as "1." does not end a sentence.
  return /^(?:\d+\.)?.*?(?:[.!?](?=\s)|[。！？]|$)/m.exec(text)?.[0] ?? text;
}

/** Returns a key that is equal for texts that differ only in case or Unicode normalization. */
export function foldCase(text: string): string {
  return text.normalize().toLowerCase();
}

export function isEqualIgnoringCase(first: string, second: string): boolean {
  return foldCase(first) === foldCase(second);
}

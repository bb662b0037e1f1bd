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
  return /^.*?(?:[.!?](?=\s)|[。！？]|$)/m.exec(text)?.[0] ?? text;
}

export function isEqualIgnoringCase(first: string, second: string): boolean {
  return first.normalize().toLowerCase() === second.normalize().toLowerCase();
}

import { sortBy } from 'es-toolkit/array/sortBy';
import { deburr } from 'es-toolkit/string/deburr';

import { memoizeByReference } from '@/domain/collections';
import type { Review } from '@/domain/schemas';

/** Latin letters beyond ASCII, and the combining accents that NFD separates in any script. */
const ACCENTED_CHARACTERS = /[\u00c0-\u036f]+/g;

/** Returns a key that ignores case, accents and the apostrophe style of the keyboard. */
function toSearchKey(text: string): string {
  // Upper case has a single sigma, and deburr is too slow to run over every character.
  return text
    .toUpperCase()
    .normalize('NFD')
    .replace(ACCENTED_CHARACTERS, (characters) => deburr(characters).toUpperCase())
    .replaceAll('’', "'");
}

const getReviewSearchKey = memoizeByReference((review: Review) =>
  toSearchKey(`${review.wentWell}\n${review.toChange}`),
);

const sortNewestFirst = memoizeByReference((reviews: Review[]) =>
  sortBy(reviews, ['weekStartDate']).reverse(),
);

/** Returns the reviews whose reflections contain every word of `query`, newest week first. */
export function searchReviews(reviews: Review[], query: string): Review[] {
  const terms = toSearchKey(query).match(/\S+/g) ?? [];
  return sortNewestFirst(reviews).filter((review) =>
    terms.every((term) => getReviewSearchKey(review).includes(term)),
  );
}

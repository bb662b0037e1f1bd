import { searchReviews } from '@/domain/journal';
import { buildReview } from '@/test/support/builders';

describe('searchReviews', () => {
  it('returns every review for a blank query, newest week first', () => {
    const [middle, oldest, newest] = ['2027-01-04', '2026-12-28', '2027-01-11'].map(
      (weekStartDate) => buildReview({ weekStartDate }),
    );
    expect(searchReviews([middle, oldest, newest], ' ')).toEqual([newest, middle, oldest]);
  });

  it.each([
    ['case', 'Morning RUNS', 'runs'],
    ['accents in the text', 'Café with Zoë', 'cafe zoe'],
    ['accents in the query', 'Cafe', 'café'],
    ['decomposed accents', 'Cafe\u0301 time', 'café time'],
    ['letters with a stroke', 'Łódź and Tromsø', 'lodz tromso'],
    ['the sharp s', 'Straße', 'strasse'],
    ['the dotted capital I', 'İstanbul', 'istanbul'],
    ['Greek accents and the final sigma', 'Καλός', 'ΚΑΛΟΣ'],
    ['Cyrillic accents', 'Ёлка', 'елка'],
    ['the apostrophe style', 'Didn’t rush', "didn't"],
    ['word order', 'Walked the dog', 'dog  walked'],
  ])('ignores %s', (_, wentWell, query) => {
    const reviews = [buildReview({ wentWell })];
    expect(searchReviews(reviews, query)).toEqual(reviews);
  });

  it('matches words across both reflections', () => {
    const reviews = [buildReview({ wentWell: '読書 📚', toChange: 'Sleep' })];
    expect(searchReviews(reviews, 'sleep 📚')).toEqual(reviews);
  });

  it('requires every word', () => {
    expect(searchReviews([buildReview({ wentWell: 'Walked' })], 'walked dog')).toEqual([]);
  });

  it('treats pattern characters as text', () => {
    expect(searchReviews([buildReview({ wentWell: 'Walked' })], '.*')).toEqual([]);
  });
});

import { createEmptyDocument } from '@/domain/document';
import { documentSchema } from '@/domain/schemas';

const CREATED_AT = '2027-01-13T12:00:00.000Z';

it('passes the document schema', () => {
  const document = createEmptyDocument('mon', CREATED_AT);
  expect(documentSchema.parse(document)).toEqual(document);
});

it('starts at the first onboarding step with the system theme', () => {
  expect(createEmptyDocument('sun', CREATED_AT).profile).toEqual({
    onboardingStep: 0,
    onboardingDone: false,
    weekStart: 'sun',
    theme: 'system',
    createdAt: CREATED_AT,
  });
});

it.each([
  ['mon', 0],
  ['sun', 6],
])('with weekStart=%s defaults to 07:30 and to day %i at 18:00', (weekStart, reviewDay) => {
  expect(createEmptyDocument(weekStart, CREATED_AT).reminders).toMatchObject({
    morningTime: '07:30',
    reviewDay,
    reviewTime: '18:00',
  });
});

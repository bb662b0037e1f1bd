import { getRecentRoleWeeks, getRoleGoalHistory } from '@/domain/roleHistory';
import { buildDocument, buildDocumentWithGoals, buildRole, TODAY } from '@/test/support/builders';

const roles = [buildRole(), buildRole({ name: 'Parent', order: 1 })];
const roleId = roles[0].id;

describe('getRecentRoleWeeks', () => {
  it('returns 8 weeks that end with the current one', () => {
    const weeks = getRecentRoleWeeks(buildDocument({ roles }), roleId, TODAY);
    expect(weeks).toHaveLength(8);
    expect(weeks[0].week.startDate).toBe('2026-11-23');
    expect(weeks[7].week.startDate).toBe('2027-01-11');
  });

  it('tells a week at 0% from a week without goals of the role', () => {
    const document = buildDocumentWithGoals(
      [
        { weekStartDate: '2026-12-28' },
        { weekStartDate: '2027-01-04', role: roles[1], dates: ['2027-01-04'] },
        { dates: [TODAY] },
      ],
      { roles },
    );
    const percentages = getRecentRoleWeeks(document, roleId, TODAY).map((week) => week.percentage);
    expect(percentages.slice(-3)).toEqual([0, null, 33]);
  });
});

describe('getRoleGoalHistory', () => {
  const getTitles = (entries) =>
    getRoleGoalHistory(buildDocumentWithGoals(entries, { roles }), roleId).map(
      ({ title }) => title,
    );

  it('orders by week, newest first, whatever the stored order', () => {
    expect(
      getTitles([
        { title: 'Current' },
        { title: 'Next', weekStartDate: '2027-01-18' },
        { title: 'Previous', weekStartDate: '2027-01-04' },
      ]),
    ).toEqual(['Next', 'Current', 'Previous']);
  });

  it('leaves out the goals of other roles', () => {
    expect(getTitles([{ title: 'Walk' }, { title: 'Read', role: roles[1] }])).toEqual(['Walk']);
  });
});

import { getActiveRoles } from '@/domain/lookups';
import { getReviewDraft, updateReviewDraft } from '@/domain/reviews';
import {
  addRole,
  archiveRole,
  deleteRole,
  getRemovableGoals,
  moveRole,
  restoreRole,
  updateRole,
} from '@/domain/roles';
import {
  buildContext,
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  createId,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

const roles = ['Self', 'Parent', 'Café owner'].map((name, order) => buildRole({ name, order }));
const [role] = roles;
const archivedRole = buildRole({ name: 'Coach', order: 20, archived: true });
const document = buildDocument({ roles: [...roles, archivedRole] });
const INPUT = { name: 'Friend', color: '#D97706' };

function buildDocumentWithActiveRoles(roleCount) {
  const activeRoles = Array.from({ length: roleCount }, (_, order) =>
    buildRole({ name: `Role ${order}`, order }),
  );
  return buildDocument({ roles: [...activeRoles, archivedRole] });
}

function getActiveNames(nextDocument) {
  return getActiveRoles(nextDocument).map(({ name }) => name);
}

describe('addRole', () => {
  it('appends an active role with a trimmed name', () => {
    const next = addRole(document, { ...INPUT, name: ' Семья 👨‍👩‍👧‍👦 ' }, buildContext());
    expect(getActiveNames(next)).toEqual(['Self', 'Parent', 'Café owner', 'Семья 👨‍👩‍👧‍👦']);
  });

  it('omits a blank description', () => {
    const next = addRole(document, { ...INPUT, description: ' ' }, buildContext());
    expect(next.roles.at(-1).description).toBeUndefined();
  });

  it('allows a tenth active role beside an archived one', () => {
    const next = addRole(buildDocumentWithActiveRoles(9), INPUT, buildContext());
    expect(getActiveRoles(next)).toHaveLength(10);
  });

  it('refuses an eleventh active role', () => {
    expect(() => addRole(buildDocumentWithActiveRoles(10), INPUT, buildContext())).toThrow(
      'code=roleLimit',
    );
  });

  it.each([
    ['a name of spaces', { name: '  ' }, 'textEmpty'],
    ['a 31-character name', { name: 'a'.repeat(31) }, 'textTooLong'],
    ['a color that is not hex', { color: 'red' }, 'invalidValue'],
    ['a duplicate name in another case', { name: ' PARENT ' }, 'duplicateRoleName'],
    ['a duplicate name with a combining accent', { name: 'Cafe\u0301 owner' }, 'duplicateRoleName'],
    ['the name of an archived role', { name: 'coach' }, 'duplicateRoleName'],
  ])('refuses %s', (_, input, code) => {
    expect(() => addRole(document, { ...INPUT, ...input }, buildContext())).toThrow(`code=${code}`);
  });
});

describe('updateRole', () => {
  it('changes the name, color, icon and description', () => {
    const input = { ...INPUT, icon: 'friend', description: 'The one who calls.' };
    expect(updateRole(document, { ...input, roleId: role.id }).roles[0]).toEqual({
      ...role,
      ...input,
    });
  });

  it('lets a role change the case of its own name', () => {
    const next = updateRole(document, { ...INPUT, name: 'SELF', roleId: role.id });
    expect(next.roles[0].name).toBe('SELF');
  });

  it('lets an imported duplicate keep its name', () => {
    const duplicate = buildRole({ name: 'Self' });
    const imported = buildDocument({ roles: [role, duplicate] });
    const next = updateRole(imported, { ...INPUT, name: 'Self', roleId: duplicate.id });
    expect(next.roles[1].color).toBe(INPUT.color);
  });

  it('refuses the name of another role', () => {
    expect(() => updateRole(document, { ...INPUT, name: 'parent', roleId: role.id })).toThrow(
      'code=duplicateRoleName',
    );
  });

  it('refuses an unknown role', () => {
    expect(() => updateRole(document, { ...INPUT, roleId: createId() })).toThrow(
      'code=roleNotFound',
    );
  });
});

describe('moveRole', () => {
  it.each([
    [0, 1, ['Parent', 'Self', 'Café owner']],
    [2, 0, ['Café owner', 'Self', 'Parent']],
    [0, -1, ['Self', 'Parent', 'Café owner']],
    [0, 9, ['Parent', 'Café owner', 'Self']],
  ])('moves the role at index %i to index %i', (fromIndex, toIndex, expected) => {
    expect(getActiveNames(moveRole(document, { roleId: roles[fromIndex].id, toIndex }))).toEqual(
      expected,
    );
  });

  it('keeps archived roles', () => {
    expect(moveRole(document, { roleId: role.id, toIndex: 1 }).roles).toHaveLength(4);
  });

  it('refuses an archived role', () => {
    expect(() => moveRole(document, { roleId: archivedRole.id, toIndex: 0 })).toThrow(
      'code=roleArchived',
    );
  });
});

describe('archiveRole', () => {
  const planned = buildDocumentWithGoals(
    [
      { title: 'Past', weekStartDate: '2027-01-04' },
      { title: 'Started', dates: [TODAY] },
      { title: 'Unstarted' },
      { title: 'Later', weekStartDate: '2027-01-18' },
      { title: 'Other role', role: roles[1] },
    ],
    { roles },
  );

  function archiveFirstRole(source, shouldRemoveGoals = false) {
    return archiveRole(source, { roleId: source.roles[0].id, shouldRemoveGoals }, buildContext());
  }

  it('hides the role from the active roles', () => {
    expect(getActiveNames(archiveFirstRole(planned))).toEqual(['Parent', 'Café owner']);
  });

  it('is reverted, with all history, by restoreRole', () => {
    expect(restoreRole(archiveFirstRole(planned), role.id)).toEqual(planned);
  });

  it('removes on request the goals without completions in this or a later week', () => {
    const titles = archiveFirstRole(planned, true).goals.map((goal) => goal.title);
    expect(titles).toEqual(['Past', 'Started', 'Other role']);
  });

  it('does not offer to remove goals of a reviewed current week', () => {
    const goals = getRemovableGoals({ ...planned, reviews: [buildReview()] }, role.id, TODAY);
    expect(goals.map((goal) => goal.title)).toEqual(['Later']);
  });

  it('refuses the last active role', () => {
    expect(() => archiveFirstRole(buildDocumentWithActiveRoles(1))).toThrow('code=roleRequired');
  });
});

describe('restoreRole', () => {
  it('allows a tenth active role', () => {
    expect(
      getActiveRoles(restoreRole(buildDocumentWithActiveRoles(9), archivedRole.id)),
    ).toHaveLength(10);
  });

  it('refuses an eleventh active role', () => {
    expect(() => restoreRole(buildDocumentWithActiveRoles(10), archivedRole.id)).toThrow(
      'code=roleLimit',
    );
  });

  it('returns the same document for an active role', () => {
    expect(restoreRole(document, role.id)).toBe(document);
  });
});

describe('deleteRole', () => {
  it('removes a role without goals', () => {
    expect(deleteRole(document, role.id).roles).toEqual([roles[1], roles[2], archivedRole]);
  });

  it('removes an archived role beside the last active one', () => {
    expect(deleteRole(buildDocumentWithActiveRoles(1), archivedRole.id).roles).toHaveLength(1);
  });

  it('removes the role’s goals from review drafts', () => {
    const newGoals = roles.map(({ id }) => ({ roleId: id, title: 'Swim', targetCount: 1 }));
    const drafted = updateReviewDraft(
      document,
      { weekIndex: WEEK_INDEX, newGoals },
      buildContext(),
    );
    expect(getReviewDraft(deleteRole(drafted, role.id), WEEK_INDEX).newGoals).toEqual(
      newGoals.slice(1),
    );
  });

  it('refuses a role with a goal in any week', () => {
    const planned = buildDocumentWithGoals([{ weekStartDate: '2026-09-07' }], { roles });
    expect(() => deleteRole(planned, role.id)).toThrow('code=roleHasGoals');
  });

  it('refuses the last active role', () => {
    expect(() => deleteRole(buildDocument({ roles: [role] }), role.id)).toThrow(
      'code=roleRequired',
    );
  });

  it('allows removing the only role during the first onboarding', () => {
    const onboarding = buildDocument({ roles: [role], profile: { onboardingDone: false } });
    expect(deleteRole(onboarding, role.id).roles).toEqual([]);
  });
});

import type { Relation } from '@/lib/queries/relations';

import { createTestPerson } from './createTestPerson';
import type { FakeRoutes } from './fakeApi';

function createMember(name: string, gender: 'male' | 'female', label: string | null) {
  return createTestPerson({
    id: name.toLowerCase(),
    first_name: name,
    last_name: null,
    birth: null,
    gender,
    kinship_label: label,
    is_me: label === null,
  });
}

export function createTestRelation(
  from: string,
  to: string,
  overrides: Partial<Relation> = {},
): Relation {
  return {
    id: `${from}-${to}`,
    version: 1,
    from_person: from,
    to_person: to,
    type: 'parent',
    qualifier: 'biological',
    twin_group: null,
    has_placeholder_parent: false,
    can_edit: true,
    ...overrides,
  };
}

/** The viewer Anna, her married parents Helen and David, and her brother Tom. */
export const testPeople = {
  anna: createMember('Anna', 'female', null),
  helen: createMember('Helen', 'female', 'mum'),
  david: createMember('David', 'male', 'dad'),
  tom: createMember('Tom', 'male', 'brother'),
};

export const testRelations = [
  createTestRelation('helen', 'david', { type: 'partner', qualifier: 'married' }),
  ...['helen', 'david'].flatMap((parent) => [
    createTestRelation(parent, 'anna'),
    createTestRelation(parent, 'tom'),
  ]),
];

export function createFamilyRoutes(
  relations = testRelations,
  people = Object.values(testPeople),
): FakeRoutes {
  return {
    'GET /circles/:circleId/people': people,
    'GET /circles/:circleId/relations': relations,
    ...Object.fromEntries(
      people.map((person) => [`GET /circles/:circleId/people/${person.id}`, person]),
    ),
  };
}

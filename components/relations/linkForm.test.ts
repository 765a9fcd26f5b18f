import { createTestRelation } from '@/test-support/createTestFamily';
import { FamilyIndex } from '@/utils/treeLayout';

import { getRoleDefaults } from './linkForm';

const index = new FamilyIndex(
  ['david', 'kate', 'anna', 'tom', 'kim'].map((id) => ({ id })),
  [
    createTestRelation('david', 'anna'),
    createTestRelation('david', 'tom'),
    createTestRelation('david', 'kim', { qualifier: 'adopted' }),
    createTestRelation('kate', 'kim', { qualifier: 'adopted' }),
  ],
);

it('preselects for a new parent only the siblings who have the same parents', () => {
  expect(getRoleDefaults(index, 'anna', 'mother').checkedIds).toEqual(['tom']);
});

it('preselects for a first partner only the children who have no other parent', () => {
  expect(getRoleDefaults(index, 'david', 'partner').checkedIds).toEqual(['anna', 'tom']);
});

import { toDateValue } from './dateValue';
import { findDuplicatePerson } from './duplicatePerson';

const ann = { first_name: 'Ann', last_name: 'Lee', birth: toDateValue('1980-04-15') };

it('matches swapped names with the same birthday', () => {
  const candidate = { ...ann, first_name: 'lee', last_name: 'ann' };
  expect(findDuplicatePerson(candidate, [ann])).toBe(ann);
});

it('matches a birthday that has no year', () => {
  const candidate = { ...ann, birth: { ...ann.birth, year: null } };
  expect(findDuplicatePerson(candidate, [ann])).toBe(ann);
});

it('does not match a namesake born in another year', () => {
  const candidate = { ...ann, birth: toDateValue('2010-04-15') };
  expect(findDuplicatePerson(candidate, [ann])).toBeUndefined();
});

it('does not match a twin', () => {
  expect(findDuplicatePerson({ ...ann, first_name: 'Amy' }, [ann])).toBeUndefined();
});

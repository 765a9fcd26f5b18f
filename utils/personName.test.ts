import { getPersonName, sortPeople } from './personName';

function sortNames(names: string[], locale: 'en' | 'ru'): string[] {
  const people = names.map((name) => ({ first_name: name }));
  return sortPeople(people, locale).map(getPersonName);
}

it('sorts Ё between Е and Ж', () => {
  expect(sortNames(['Жуков', 'Ёлкин', 'Егоров'], 'ru')).toEqual(['Егоров', 'Ёлкин', 'Жуков']);
});

it('sorts accented and lowercase names with their base letter', () => {
  expect(sortNames(['Zoe', 'Émile', 'adam'], 'en')).toEqual(['adam', 'Émile', 'Zoe']);
});

it('sorts a person without a name last', () => {
  expect(sortNames(['', 'Zoe'], 'en')).toEqual(['Zoe', '?']);
});

it('sorts a name in brackets by its first letter', () => {
  expect(sortNames(['(Sophia)', 'Anna'], 'en')).toEqual(['Anna', '(Sophia)']);
});

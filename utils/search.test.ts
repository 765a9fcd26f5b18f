import { createSearchIndex, searchItems } from './search';

const index = createSearchIndex(
  ['Иван Орлов', 'Семён Ёлкин', 'José García', 'Łukasz O’Neil', 'Ann Lee'],
  (name) => name,
);

it.each([
  ['иван', 'Иван Орлов'],
  ['Семен', 'Семён Ёлкин'],
  ['ЕЛКИН', 'Семён Ёлкин'],
  ['jose', 'José García'],
  ["lukasz o'neil", 'Łukasz O’Neil'],
  [' lee  ann ', 'Ann Lee'],
])('finds by %j only %s', (query, expectedName) => {
  expect(searchItems(index, query)).toEqual([expectedName]);
});

it('returns every item for a blank query', () => {
  expect(searchItems(index, '  ')).toHaveLength(5);
});

it('treats regular expression syntax as text', () => {
  expect(searchItems(index, '.*(')).toEqual([]);
});

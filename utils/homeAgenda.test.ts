import { buildHomeAgenda } from './homeAgenda';

const TODAY = '2027-01-11';

function createItem(date: string, kind = 'birthday') {
  return { date, kind, event_id: kind === 'holiday' ? null : `${kind} ${date}` };
}

it('lists day 30 and drops yesterday and day 31', () => {
  const items = ['2027-01-10', '2027-02-10', '2027-02-11'].map((date) => createItem(date));
  expect(buildHomeAgenda(items, TODAY).rows).toEqual([items[1]]);
});

it('shows two of today’s occurrences as heroes and keeps the third in the rows', () => {
  const items = [createItem(TODAY), createItem(TODAY, 'event'), createItem(TODAY, 'anniversary')];
  expect(buildHomeAgenda(items, TODAY)).toMatchObject({
    heroes: [items[0], items[1]],
    rows: [items[2]],
  });
});

it('prefers the circle’s next occurrence to an earlier public holiday as the hero', () => {
  const items = [createItem(TODAY, 'holiday'), createItem('2027-01-14')];
  expect(buildHomeAgenda(items, TODAY).heroes).toEqual([items[1]]);
});

it('selects tiles of two kinds that the hero does not have', () => {
  const items = [
    createItem('2027-01-12'),
    createItem('2027-01-13'),
    createItem('2027-01-14', 'event'),
    createItem('2027-01-15', 'anniversary'),
  ];
  expect(buildHomeAgenda(items, TODAY).tiles).toEqual([items[2], items[3]]);
});

import { CARD_WIDTH, computeTreeLayout, FamilyIndex, type TreeLayout, type TreeRelation } from '.';
import { PARTNER_GAP, SIBLING_GAP } from './dimensions';

function linkParents(parents: string[], children: string[], overrides = {}): TreeRelation[] {
  return parents.flatMap((parent) =>
    children.map((child) => ({
      id: `${parent}-${child}`,
      from_person: parent,
      to_person: child,
      type: 'parent',
      qualifier: 'biological',
      ...overrides,
    })),
  );
}

function linkCouple(parents: [string, string], children: string[] = [], qualifier = 'married') {
  const partners = linkParents([parents[0]], [parents[1]], { type: 'partner', qualifier });
  return [...partners, ...linkParents(parents, children)];
}

function buildIndex(relations: TreeRelation[], birthYears: Record<string, number> = {}) {
  const ids = new Set(relations.flatMap(({ from_person, to_person }) => [from_person, to_person]));
  ids.delete('placeholder');
  const people = [...ids].map((id) => ({
    id,
    gender: id === 'dad' ? ('male' as const) : null,
    birth: { year: birthYears[id] },
  }));
  return new FamilyIndex(people, relations);
}

function listRows({ cards }: TreeLayout) {
  const rowTops = [...new Set(cards.map(({ y }) => y))];
  return rowTops.map((top) => cards.filter(({ y }) => y === top).map(({ personId }) => personId));
}

function getCard({ cards }: TreeLayout, id: string) {
  return cards.filter(({ personId }) => personId === id)[0];
}

function getStemX({ edges }: TreeLayout, childId: string) {
  const isChildEdge = ({ kind, personIds }: TreeLayout['edges'][number]) =>
    kind === 'biological' && personIds.at(-1) === childId;
  return edges.filter(isChildEdge)[0].points[0].x;
}

const manyChildren = Array.from({ length: 30 }, (_, childIndex) => `child${childIndex}`);
const largeFamily = [
  ...linkCouple(['me', 'wife'], manyChildren),
  ...linkCouple(['wifeDad', 'wifeMum'], ['wife', 'wifeSister']),
];

describe('computeTreeLayout', () => {
  it('draws one card for a person with no relations', () => {
    const layout = computeTreeLayout(new FamilyIndex([{ id: 'me' }], []), 'me');

    expect(listRows(layout)).toEqual([['me']]);
  });

  it("keeps the father's relatives on the left and the mother's on the right", () => {
    const index = buildIndex([
      ...linkCouple(['mum', 'dad'], ['me']),
      ...linkParents(['dadMum'], ['dad', 'uncle']),
      ...linkParents(['mumMum'], ['aunt', 'mum']),
      ...linkParents(['uncle'], ['uncleSon']),
      ...linkParents(['aunt'], ['auntSon']),
    ]);

    expect(listRows(computeTreeLayout(index, 'me'))).toEqual([
      ['dadMum', 'mumMum'],
      ['uncle', 'dad', 'mum', 'aunt'],
      ['uncleSon', 'me', 'auntSon'],
    ]);
  });

  it('keeps the parents of many children above the focused one', () => {
    const layout = computeTreeLayout(buildIndex(linkParents(['mum'], manyChildren)), 'child0');

    expect(getCard(layout, 'mum').x - getCard(layout, 'child0').x).toBe(64);
  });

  it('keeps a sibling beside the focused person, however many children they have', () => {
    const relations = [
      ...linkParents(['mum'], ['me', 'sister']),
      ...linkParents(['sister'], manyChildren),
    ];

    const layout = computeTreeLayout(buildIndex(relations), 'me');

    expect(Math.abs(getCard(layout, 'sister').x - getCard(layout, 'me').x)).toBe(
      CARD_WIDTH + SIBLING_GAP,
    );
  });

  it("keeps the focused person's parents and current couples adjacent among three partners", () => {
    const relations = [
      ...linkCouple(['dad', 'firstWife'], [], 'divorced'),
      ...linkCouple(['dad', 'thirdWife']),
      ...linkCouple(['dad', 'mum'], ['me'], 'divorced'),
      ...linkCouple(['stepdad', 'mum']),
    ];

    const [parentRow] = listRows(computeTreeLayout(buildIndex(relations), 'me'));

    expect(parentRow.filter((id) => id !== 'firstWife').join()).toMatch(
      /^(thirdWife,dad,mum,stepdad|stepdad,mum,dad,thirdWife)$/,
    );
  });

  it('orders siblings by birth', () => {
    const relations = linkParents(['mum'], ['me', 'youngest', 'oldest']);
    const index = buildIndex(relations, { me: 1990, youngest: 1995, oldest: 1985 });

    expect(listRows(computeTreeLayout(index, 'me'))[1]).toEqual(['oldest', 'me', 'youngest']);
  });

  it('keeps twins together and joins them', () => {
    const relations = [
      ...linkParents(['mum'], ['me', 'twin'], { twin_group: 'twins' }),
      ...linkParents(['mum'], ['sister']),
    ];

    const layout = computeTreeLayout(buildIndex(relations, { me: 1990, sister: 1995 }), 'me');

    expect(listRows(layout)[1]).toEqual(['me', 'twin', 'sister']);
    expect(layout.edges).toContainEqual(
      expect.objectContaining({ kind: 'twin', personIds: ['me', 'twin'] }),
    );
  });

  it('draws one card per person when cousins marry and have a child', () => {
    const index = buildIndex([
      ...linkParents(['grandma'], ['dad', 'aunt']),
      ...linkParents(['dad'], ['me']),
      ...linkParents(['aunt'], ['cousin']),
      ...linkCouple(['me', 'cousin'], ['son']),
    ]);

    const rows = listRows(computeTreeLayout(index, 'son'));

    expect(rows.map((row) => row.sort())).toEqual([
      ['grandma'],
      ['aunt', 'dad'],
      ['cousin', 'me'],
      ['son'],
    ]);
  });

  it('draws a sibling with the same mother and an unknown father', () => {
    const index = buildIndex([
      ...linkCouple(['dad', 'mum'], ['me']),
      ...linkParents(['mum'], ['brother']),
    ]);

    expect(listRows(computeTreeLayout(index, 'me'))[1]).toEqual(['me', 'brother']);
  });

  it('hangs each child from its own parents when both parents remarry', () => {
    const index = buildIndex([
      ...linkCouple(['dad', 'mum'], ['me'], 'divorced'),
      ...linkCouple(['dad', 'stepmum'], ['dadSon']),
      ...linkCouple(['mum', 'stepdad'], ['mumSon']),
    ]);

    const layout = computeTreeLayout(index, 'me');

    const getGapXAfter = (id: string) => getCard(layout, id).x + CARD_WIDTH + PARTNER_GAP / 2;
    expect(listRows(layout)).toEqual([
      ['stepmum', 'dad', 'mum', 'stepdad'],
      ['dadSon', 'me', 'mumSon'],
    ]);
    expect(['dadSon', 'me', 'mumSon'].map((id) => getStemX(layout, id))).toEqual(
      ['stepmum', 'dad', 'mum'].map(getGapXAfter),
    );
  });

  it('marks step, adopted and divorced links', () => {
    const index = buildIndex([
      ...linkCouple(['me', 'formerWife'], [], 'divorced'),
      ...linkParents(['me'], ['stepson'], { qualifier: 'step' }),
      ...linkParents(['me'], ['adoptedSon'], { qualifier: 'adopted' }),
    ]);

    const kinds = computeTreeLayout(index, 'me').edges.map(({ kind }) => kind);

    expect(kinds.sort()).toEqual(['adopted', 'divorced', 'step']);
  });

  it('draws a placeholder parent above siblings', () => {
    const relations = linkParents(['placeholder'], ['me', 'tom'], { has_placeholder_parent: true });

    const layout = computeTreeLayout(buildIndex(relations), 'me');

    expect(layout.cards.map(({ isPlaceholder }) => isPlaceholder)).toEqual([true, false, false]);
  });

  it('ignores a relation to a person who is not in the list', () => {
    const index = new FamilyIndex([{ id: 'me' }], linkParents(['deleted'], ['me']));

    expect(listRows(computeTreeLayout(index, 'me'))).toEqual([['me']]);
  });

  it("collapses a partner's relatives in a large family", () => {
    const layout = computeTreeLayout(buildIndex(largeFamily), 'me');

    expect(layout.collapsedBranches).toEqual([
      { personId: 'wife', direction: 'up', personCount: 3 },
    ]);
  });

  it('reveals the people of an expanded branch', () => {
    const branch = { personId: 'wife', direction: 'up' } as const;

    const layout = computeTreeLayout(buildIndex(largeFamily), 'me', [branch]);

    expect(listRows(layout).slice(0, 2)).toEqual([
      ['wifeDad', 'wifeMum'],
      ['me', 'wife', 'wifeSister'],
    ]);
  });
});

import fc from 'fast-check';

import {
  type Branch,
  CARD_HEIGHT,
  CARD_WIDTH,
  computeTreeLayout,
  FamilyIndex,
  type TreeCard,
  type TreeLayout,
  type TreeRelation,
} from '.';

const RUN_OPTIONS = { seed: 20270111, numRuns: 200 };

/**
 * Parents have lower indexes than their children, which rules out cycles. Partners are any two
 * people, so remarriage, cousin marriage and marriage across generations all occur.
 */
const familyArbitrary = fc.integer({ min: 1, max: 70 }).chain((personCount) => {
  const personIndex = fc.nat(personCount - 1);
  const link = fc.record({
    first: personIndex,
    second: personIndex,
    qualifier: fc.constantFrom<TreeRelation['qualifier']>(
      'biological',
      'biological',
      'biological',
      'step',
      'adopted',
      'married',
      'divorced',
    ),
  });
  const links = fc.array(link, { maxLength: personCount * 2, size: 'max' });
  return fc.tuple(links, personIndex).map(([generatedLinks, focusIndex]) => {
    const relations = new Map<string, TreeRelation>();
    for (const { first, second, qualifier } of generatedLinks) {
      const type = qualifier === 'married' || qualifier === 'divorced' ? 'partner' : 'parent';
      const from_person = String(Math.min(first, second));
      const to_person = String(Math.max(first, second));
      const id = `${type}:${from_person}:${to_person}`;
      if (first !== second) {
        relations.set(id, { id, from_person, to_person, type, qualifier });
      }
    }
    const people = Array.from({ length: personCount }, (_, index) => ({ id: String(index) }));
    return { index: new FamilyIndex(people, [...relations.values()]), focusId: String(focusIndex) };
  });
});

/** Returns the layout before and after each round of opening every "+N". */
function expandFully(index: FamilyIndex, focusId: string) {
  const branches: Branch[] = [];
  const layouts = [computeTreeLayout(index, focusId)];
  for (const layout of layouts) {
    if (layout.collapsedBranches.length > 0) {
      branches.push(...layout.collapsedBranches);
      layouts.push(computeTreeLayout(index, focusId, branches));
    }
  }
  return layouts;
}

function assertForEveryLayout(check: (layout: TreeLayout, index: FamilyIndex) => void) {
  const property = fc.property(familyArbitrary, ({ index, focusId }) => {
    expandFully(index, focusId).forEach((layout) => check(layout, index));
  });
  fc.assert(property, RUN_OPTIONS);
}

function doOverlap(a: TreeCard, b: TreeCard) {
  return !(Math.abs(a.x - b.x) >= CARD_WIDTH || Math.abs(a.y - b.y) >= CARD_HEIGHT);
}

describe('computeTreeLayout on random families', () => {
  it('never overlaps two cards', () => {
    assertForEveryLayout(({ cards }) => {
      const overlapping = cards.filter((a) => cards.some((b) => a !== b && doOverlap(a, b)));

      expect(overlapping).toEqual([]);
    });
  });

  it('draws each parent above their child', () => {
    assertForEveryLayout(({ cards }, index) => {
      const misplaced = cards.filter((child) =>
        cards.some(
          ({ personId, y }) =>
            y >= child.y && index.getParentIds(child.personId).includes(personId),
        ),
      );

      expect(misplaced).toEqual([]);
    });
  });

  it('reaches every connected person through "+N", with one card each', () => {
    const property = fc.property(familyArbitrary, ({ index, focusId }) => {
      const cardIds = expandFully(index, focusId)
        .at(-1)
        ?.cards.map(({ personId }) => personId);

      expect(cardIds?.sort()).toEqual([...index.findConnectedIds(focusId)].sort());
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

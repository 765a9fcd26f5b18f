import type { TreePerson, TreeRelation } from '@/utils/treeLayout';

export type GeneratedPerson = TreePerson & { gender: 'male' | 'female'; birth: { year: number } };
export type GeneratedFamily = { people: GeneratedPerson[]; relations: TreeRelation[] };

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const GENERATION_YEARS = 26;
const MAX_SIBLING_COUNT = 8;

/** A Lehmer generator, because Math.random takes no seed. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Generates a connected family with in-laws, remarriages and marriages between relatives. */
export function generateFamily(personCount: number, seed: number): GeneratedFamily {
  const getRandom = createRandom(seed);
  const people: GeneratedPerson[] = [];
  const relations: TreeRelation[] = [];

  const addPerson = (year: number, isMale = getRandom() < 0.5): GeneratedPerson => {
    const gender = isMale ? 'male' : 'female';
    const person: GeneratedPerson = { id: `person-${people.length}`, gender, birth: { year } };
    people.push(person);
    return person;
  };
  const addRelation = (from: TreePerson, to: TreePerson, qualifier: TreeRelation['qualifier']) => {
    const type = qualifier === 'biological' ? 'parent' : 'partner';
    const id = `relation-${relations.length}`;
    relations.push({ id, from_person: from.id, to_person: to.id, type, qualifier });
  };
  const addChildren = (parents: GeneratedPerson[], count: number): GeneratedPerson[] =>
    Array.from({ length: Math.min(count, personCount - people.length) }, (_, childIndex) => {
      const child = addPerson(parents[0].birth.year + GENERATION_YEARS + 2 * childIndex - 2);
      parents.forEach((parent) => addRelation(parent, child, 'biological'));
      return child;
    });

  const unmarried = [addPerson(1800)];
  while (people.length < personCount) {
    const person = unmarried.shift() ?? people[people.length - 1];
    const marriageCount = getRandom() < 0.15 ? 2 : 1;
    for (let index = 1; index <= marriageCount && people.length < personCount; index += 1) {
      const relativeIndex = unmarried.findIndex(
        ({ gender }, queueIndex) => queueIndex > MAX_SIBLING_COUNT && gender !== person.gender,
      );
      const marriesRelative = marriageCount === 1 && relativeIndex >= 0 && getRandom() < 0.1;
      const partner = marriesRelative
        ? unmarried.splice(relativeIndex, 1)[0]
        : addPerson(person.birth.year, person.gender === 'female');
      addRelation(person, partner, index < marriageCount ? 'divorced' : 'married');
      unmarried.push(...addChildren([person, partner], 2 + Math.floor(getRandom() * 3)));
    }
  }
  return { people, relations };
}

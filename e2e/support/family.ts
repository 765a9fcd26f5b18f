import { generateFamily } from '@/test-support/generateFamily';

import type { TestUser } from './users';

type Details = Record<string, unknown>;

/** Builds a family through the API. Each method returns the new person's ID. */
export function createFamilyBuilder({ api }: TestUser, circleId: string) {
  const peoplePath = `/circles/${circleId}/people`;
  return {
    async addPerson(person: Details): Promise<string> {
      return (await api.post(peoplePath, person)).id;
    },
    async addRelative(personId: string, kind: string, person: Details, link: Details = {}) {
      const body = { kind, new_person: person, ...link };
      return (await api.post(`${peoplePath}/${personId}/relatives`, body)).id;
    },
  };
}

/** Saves a generated family, and makes the person at `viewerIndex` the user's own. */
export async function saveGeneratedFamily(
  user: TestUser,
  circleId: string,
  options: { personCount: number; viewerIndex: number; names: Record<'male' | 'female', string[]> },
): Promise<void> {
  const { people, relations } = generateFamily(options.personCount, 3);
  const { addPerson } = createFamilyBuilder(user, circleId);
  const savedIds = new Map<string, string>();
  for (const [index, { id, gender }] of people.entries()) {
    const names = options.names[gender];
    const isMe = index === options.viewerIndex;
    const person = { first_name: names[index % names.length], gender, is_me: isMe };
    savedIds.set(id, await addPerson(person));
  }
  for (const { from_person, to_person, type, qualifier } of relations) {
    await user.api.post(`/circles/${circleId}/relations`, {
      from_person: savedIds.get(from_person),
      to_person: savedIds.get(to_person),
      type,
      qualifier,
    });
  }
}

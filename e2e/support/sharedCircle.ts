import { test as baseTest } from './fixtures';
import { createCircle, joinCircle, type TestUser } from './users';

type SharedCircle = { circleId: string; owner: TestUser; contributor: TestUser };

/** Adds the circle "Smiths", with its owner Anna Smith and the contributor Ben. */
export const test = baseTest.extend<{ sharedCircle: SharedCircle }>({
  sharedCircle: async ({ createUser }, provide) => {
    const owner = await createUser();
    const contributor = await createUser({ display_name: 'Ben' });
    const circleId = await createCircle(owner);
    await joinCircle(owner, circleId, contributor);
    await provide({ circleId, owner, contributor });
  },
});

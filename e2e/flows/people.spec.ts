import type { Page } from '@playwright/test';

import { createCircle, expect, test, type TestUser } from '../support';

const PEOPLE_URL = /\/api\/circles\/[^/]+\/people$/;

type Person = { id: string; first_name: string; last_name: string | null; birth: unknown };

function addPerson(user: TestUser, circleId: string, fields: object): Promise<Person> {
  return user.api.post<Person>(`/circles/${circleId}/people`, fields);
}

function listPeople(user: TestUser, circleId: string): Promise<Person[]> {
  return user.api.get<Person[]>(`/circles/${circleId}/people`);
}

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function fillBirthday(page: Page, day: string, month: string, year: string): Promise<void> {
  await fillField(page, 'When were they born? Day', day);
  await fillField(page, 'When were they born? Year', year);
  await clickButton(page, 'When were they born? Month');
  await page.getByRole('radio', { name: month }).click();
}

test('acceptance check 6: a person born around 1934 is ≈91 in 2025 and has no birthday', async ({
  page,
  server,
  createUser,
  openApp,
}) => {
  const now = '2025-06-01T12:00:00Z';
  await server.setClock(now);
  await page.clock.setSystemTime(now);
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/people' });

  await clickButton(page, 'Add a person');
  await fillField(page, 'First name', 'George');
  await fillField(page, 'When were they born? Year', '1934');
  await page.getByRole('checkbox', { name: 'This year is approximate' }).click();
  await clickButton(page, 'Save person');

  await expect(page.getByText('around 1934 · ≈91 years old')).toBeVisible();
  // Reminders are sent for date events only.
  expect(await user.api.get(`/circles/${circleId}/dates`)).toEqual([]);
});

test('acceptance check 10: People shows from the cache after a cold start offline', async ({
  page,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await addPerson(user, circleId, { first_name: 'Rose', birth_last_name: 'Walker' });
  await openApp({ user, circleId, path: '/people' });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Walker');

  // A phone has the app installed, so only the API is unreachable.
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await clickButton(page, 'Rose');

  await expect(page.getByText('Born Walker')).toBeVisible();
  await expect(page.getByText('Offline · showing what’s saved').last()).toBeVisible();
});

test('a create whose response was lost adds one person, with the later edit', async ({
  page,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/person/new' });
  await page.route(PEOPLE_URL, async (route) => {
    const response = await route.fetch();
    await (route.request().method() === 'POST' ? route.abort() : route.fulfill({ response }));
  });
  await fillField(page, 'First name', 'Rose');
  await clickButton(page, 'Save person');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unroute(PEOPLE_URL);

  await fillField(page, 'Last name', 'Smith');
  await clickButton(page, 'Save person');

  await expect(page.getByRole('heading', { name: 'Rose Smith' })).toBeVisible();
  expect(await listPeople(user, circleId)).toMatchObject([{ last_name: 'Smith' }]);
});

test('an edit that conflicts with another is saved only after the user chooses', async ({
  page,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  const { id } = await addPerson(user, circleId, { first_name: 'Rose' });
  await openApp({ user, circleId, path: `/person/${id}/edit` });
  await fillField(page, 'First name', 'Rosie');
  await user.api.patch(`/circles/${circleId}/people/${id}`, { first_name: 'Rosalind' });

  await clickButton(page, 'Save person');
  await expect(page.getByText('Someone changed this too')).toBeVisible();
  expect(await listPeople(user, circleId)).toMatchObject([{ first_name: 'Rosalind' }]);
  await clickButton(page, 'Save my version');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await listPeople(user, circleId)).toMatchObject([{ first_name: 'Rosie' }]);
});

test('Undo returns a deleted person to the list', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await addPerson(user, circleId, { first_name: 'Rose' });
  await openApp({ user, circleId, path: '/people' });

  await clickButton(page, 'Rose');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete person');
  await expect(page.getByText('Who belongs in your circle?')).toBeVisible();
  await clickButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Rose' })).toBeVisible();
});

test('search ignores case, accents and е/ё', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  const namesByQuery = { иван: 'Иван', Семен: 'Семён', jose: 'José' };
  for (const name of Object.values(namesByQuery)) {
    await addPerson(user, circleId, { first_name: name, last_name: 'Lee' });
  }
  await openApp({ user, circleId, path: '/people' });

  for (const [query, name] of Object.entries(namesByQuery)) {
    await page.getByLabel('Search by name').fill(query);
    await expect(page.getByRole('button', { name: 'Lee' })).toHaveText([new RegExp(name)]);
  }
});

test('29 February with no year is stored unchanged and shows no age', async ({
  page,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/person/new' });

  await fillField(page, 'First name', 'Leo');
  await fillBirthday(page, '29', 'February', '');
  await clickButton(page, 'Save person');

  await expect(page.getByText('29 February', { exact: true })).toBeVisible();
  const [{ birth }] = await listPeople(user, circleId);
  expect(birth).toEqual({ precision: 'day', year: null, month: 2, day: 29 });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a birth date is shown as it was entered', async ({ page, createUser, openApp }) => {
    const user = await createUser({ time_zone: 'America/Los_Angeles' });
    await openApp({ user, circleId: await createCircle(user), path: '/person/new' });

    await fillField(page, 'First name', 'Anna');
    await fillBirthday(page, '10', 'June', '1990');
    await clickButton(page, 'Save person');

    await expect(page.getByText('10 June 1990')).toBeVisible();
  });
});

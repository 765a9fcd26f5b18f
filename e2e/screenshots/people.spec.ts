import { createCircle, expect, joinCircle, test } from '../support';

type Person = { id: string; birth: { year: number } | null; is_deceased: boolean };

const LONG_NAME = {
  first_name: 'Maximiliana-Wilhelmina',
  middle_name: 'Константиновна',
  last_name: 'Featherstonehaugh-Преображенская',
  birth_last_name: 'Cholmondeley',
  birth: { precision: 'approx_year', year: 1934 },
  phone: '+44 20 7946 0958',
};

test('Home', async ({ page, t, demo, openApp, capture }) => {
  await openApp(demo);
  await expect(page.getByText(t('home.agenda.title'))).toBeVisible();
  await capture('home');
  await capture('home-full', { height: 2000 });

  await page.getByRole('button', { name: t('home.add.open'), exact: true }).click();
  await expect(page.getByText(t('home.add.title'))).toBeVisible();
  await capture('home-add-sheet');
});

test('an empty circle', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId });
  await expect(page.getByText(t('home.empty.title'))).toBeVisible();
  await capture('home-empty');

  await openApp({ user, circleId, path: '/people' });
  await expect(page.getByText(t('people.empty.title'))).toBeVisible();
  await capture('people-empty');
});

test('People', async ({ page, context, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/people' });
  await expect(page.getByRole('radio', { name: t('people.filters.soon') })).toBeVisible();
  await capture('people');

  await page.getByRole('radio', { name: t('people.filters.soon') }).click();
  await context.setOffline(true);
  await expect(page.getByText(t('ui.offlineBanner'))).toBeVisible();
  await capture('people-soon-offline');

  await page.getByLabel(t('people.search')).fill('Zebedee');
  await expect(page.getByText(t('people.noMatches.title'))).toBeVisible();
  await capture('people-no-matches');
});

test('loading and failed lists', async ({ page, t, demo, openApp, capture }) => {
  const listUrl = /\/api\/circles\/.+\/(people|occurrences)/;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route(listUrl, () => undefined);
  await openApp(demo);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture('home-loading');

  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await openApp({ ...demo, path: '/people' });
  await expect(page.getByText(t('ui.errorTitle'))).toBeVisible();
  await capture('people-error');
});

test('Person', async ({ page, t, demo, openApp, capture }) => {
  const people = await demo.user.api.get<Person[]>(`/circles/${demo.circleId}/people`);
  const [eldest] = people
    .filter((person) => !person.is_deceased && person.birth?.year)
    .sort((first, second) => first.birth!.year - second.birth!.year);
  await openApp({ ...demo, path: `/person/${eldest.id}` });
  await expect(page.getByText(t('people.person.addRelation')).first()).toBeVisible();
  await capture('person');
  await capture('person-full', { height: 1600 });

  await page.getByRole('button', { name: t('people.menu.open') }).click();
  await expect(page.getByText(t('people.menu.edit'))).toBeVisible();
  await capture('person-menu');

  const deceased = people.find((person) => person.is_deceased)!;
  await openApp({ ...demo, path: `/person/${deceased.id}` });
  await expect(page.getByText(t('people.person.addRelation')).first()).toBeVisible();
  await capture('person-deceased');

  await openApp({ ...demo, path: `/person/${deceased.id}/edit` });
  await expect(page.getByText(t('people.form.editTitle'))).toBeVisible();
  await capture('person-edit-full', { height: 1500 });

  await page.getByLabel(t('people.form.phone')).fill('123');
  await demo.user.api.patch(`/circles/${demo.circleId}/people/${deceased.id}`, {});
  await page.getByRole('button', { name: t('people.form.save') }).click();
  await expect(page.getByText(t('ui.conflict.title'))).toBeVisible();
  await capture('person-edit-conflict');
});

test('a long name, seen by a contributor', async ({ page, t, createUser, openApp, capture }) => {
  const [owner, user] = [await createUser(), await createUser()];
  const circleId = await createCircle(owner);
  await joinCircle(owner, circleId, user);
  const person = await owner.api.post(`/circles/${circleId}/people`, LONG_NAME);
  await openApp({ user, circleId, path: '/people' });
  await expect(page.getByText(LONG_NAME.first_name)).toBeVisible();
  await capture('people-long-name');

  await openApp({ user, circleId, path: `/person/${person.id}` });
  await expect(page.getByRole('heading', { name: LONG_NAME.first_name })).toBeVisible();
  await capture('person-long-name');

  await page.getByRole('button', { name: t('people.menu.open') }).click();
  await page.getByRole('button', { name: t('people.menu.edit') }).click();
  await expect(page.getByText(t('people.cannotEdit.title'))).toBeVisible();
  await capture('person-not-allowed');

  await owner.api.delete(`/circles/${circleId}/people/${person.id}`);
  await openApp({ user, circleId, path: `/person/${person.id}` });
  await expect(page.getByText(t('people.person.notFoundTitle'))).toBeVisible();
  await capture('person-not-found');
});

test('the person form', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  const birth = { precision: 'year', year: 1937 };
  await user.api.post(`/circles/${circleId}/people`, { first_name: 'Rose', birth });
  const saveButton = page.getByRole('button', { name: t('people.form.save') });
  const getBirthLabel = (part: 'year' | 'month'): string =>
    `${t('people.form.birth')} ${t(`ui.dateValue.${part}`)}`;

  await openApp({ user, circleId, path: '/person/new' });
  await expect(saveButton).toBeVisible();
  await capture('person-new');

  await page.getByLabel(getBirthLabel('year')).fill('37');
  await saveButton.click();
  await expect(page.getByText(t('people.form.firstNameRequired'))).toBeVisible();
  await capture('person-new-errors');

  await page.getByLabel(getBirthLabel('year')).fill('1937');
  await page.getByLabel(getBirthLabel('month')).click();
  await expect(page.getByText(t('ui.dateValue.unknownMonth'))).toBeVisible();
  await capture('person-new-month');

  await page.getByRole('radio').nth(-4).click();
  await page.getByLabel(t('people.form.firstName'), { exact: true }).fill('Rose');
  await saveButton.click();
  await expect(page.getByText(t('people.duplicate.title'))).toBeVisible();
  await capture('person-new-duplicate');

  await page.getByRole('button', { name: t('people.duplicate.add') }).click();
  await expect(page.getByText(t('people.form.added', { name: 'Rose' }))).toBeVisible();
  await capture('person-added');
});

test('the person picker', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/date/new?kind=event' });
  await page.getByText(t('people.picker.placeholder')).click();
  await expect(page.getByLabel(t('people.search'))).toBeVisible();
  await capture('person-picker');
});

import { createCircle, expect, test } from '../support';
import { createFamilyBuilder, saveGeneratedFamily } from '../support/family';

const NAMES = {
  en: {
    male: ['George', 'David', 'Tom', 'Mark', 'Leo', 'Christopher', 'Oliver', 'Arthur', 'Sam'],
    female: ['Rose', 'Helen', 'Anna', 'Mia', 'Sophie', 'Alexandra', 'Emily', 'Grace'],
  },
  ru: {
    male: ['Пётр', 'Андрей', 'Дмитрий', 'Максим', 'Лев', 'Константин', 'Фёдор', 'Семён', 'Илья'],
    female: ['Вера', 'Татьяна', 'Ольга', 'Мила', 'Варвара', 'Александра', 'Екатерина', 'Нина'],
  },
};

test('a tree of one', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/tree' });
  await expect(page.getByText(t('tree.me.emptyTitle'))).toBeVisible();
  await capture('tree-empty');

  await page.getByRole('button', { name: t('tree.me.addMyself') }).click();
  await expect(page.getByText(t('tree.firstRelative'))).toBeVisible();
  await capture('tree-1');
});

test('a tree of nine', async ({ page, t, appLocale, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  const { addPerson, addRelative } = createFamilyBuilder(user, circleId);
  const createMan = (index: number) => ({
    first_name: NAMES[appLocale].male[index],
    gender: 'male',
  });
  const createWoman = (index: number) => ({
    first_name: NAMES[appLocale].female[index],
    gender: 'female',
  });
  const meId = await addPerson({ ...createWoman(2), is_me: true });
  const dadId = await addRelative(meId, 'parent', createMan(1));
  await addRelative(meId, 'parent', createWoman(1), { second_parent_id: dadId });
  const grandpaId = await addRelative(dadId, 'parent', createMan(0));
  await addRelative(dadId, 'parent', createWoman(0), { second_parent_id: grandpaId });
  await addRelative(meId, 'sibling', { ...createMan(2), birth: { precision: 'year', year: 1986 } });
  const husbandId = await addRelative(meId, 'partner', createMan(3));
  await addRelative(meId, 'child', createMan(4), { second_parent_id: husbandId });
  await addRelative(meId, 'child', createWoman(3), { second_parent_id: husbandId });
  await openApp({ user, circleId, path: '/tree' });
  await expect(page.getByText(t('tree.you'), { exact: true })).toBeVisible();
  await capture('tree-9');

  await addRelative(husbandId, 'twin', createMan(5));
  await addPerson(createWoman(5));
  await openApp({ user, circleId, path: `/tree?personId=${husbandId}` });
  await expect(page.getByText(t('tree.unknownParent'))).toBeVisible();
  await capture('tree-placeholder');

  await user.api.put(`/circles/${circleId}/me`, { person_id: null });
  await openApp({ user, circleId, path: '/tree' });
  await expect(page.getByText(t('tree.me.title'))).toBeVisible();
  await capture('tree-which-person');
});

for (const [personCount, viewerIndex] of [
  [40, 9],
  [300, 26],
]) {
  test(`a tree of ${personCount}`, async ({ page, t, appLocale, createUser, openApp, capture }) => {
    const user = await createUser();
    const circleId = await createCircle(user);
    const names = NAMES[appLocale];
    await saveGeneratedFamily(user, circleId, { personCount, viewerIndex, names });
    await openApp({ user, circleId, path: '/tree' });
    await expect(page.getByText(t('tree.you'), { exact: true })).toBeVisible();
    await capture(`tree-${personCount}`);

    for (let step = 0; step < 2; step += 1) {
      await page.getByRole('button', { name: t('tree.controls.zoomOut') }).click();
    }
    await capture(`tree-${personCount}-zoomed-out`);
  });
}

test("the demo family's tree", async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/tree' });
  const ownCard = page.getByText(t('tree.you'), { exact: true });
  await expect(ownCard).toBeVisible();
  await capture('tree');

  await page.getByRole('button', { name: t('tree.legend.title') }).click();
  await expect(page.getByText(t('tree.legend.hint'))).toBeVisible();
  await capture('tree-legend');
  await page.getByRole('button', { name: t('common.close') }).click();

  await ownCard.click({ delay: 700 });
  await expect(page.getByText(t('tree.menu.centre'))).toBeVisible();
  await capture('tree-person-actions');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('tree.controls.showList') }).click();
  await expect(page.getByText(t('tree.generation', { number: 1 }))).toBeVisible();
  await capture('tree-list');
});

test('the tree while loading, failed and offline', async ({
  page,
  context,
  t,
  demo,
  openApp,
  capture,
}) => {
  const relationsUrl = '**/api/circles/*/relations';
  await page.route(relationsUrl, () => undefined);
  await openApp({ ...demo, path: '/tree' });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture('tree-loading');

  await page.route(relationsUrl, (route) => route.fulfill({ status: 500 }));
  await openApp({ ...demo, path: '/tree' });
  await expect(page.getByText(t('ui.errorTitle'))).toBeVisible();
  await capture('tree-error');

  await page.unroute(relationsUrl);
  await openApp({ ...demo, path: '/tree' });
  await expect(page.getByText(t('tree.you'), { exact: true })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('ui.offlineBanner'))).toBeVisible();
  await capture('tree-offline');

  await page.getByRole('button', { name: t('tree.controls.showList') }).click();
  await page
    .getByRole('button', { name: t('tree.menu.open', { name: '' }) })
    .first()
    .click();
  await page.getByRole('button', { name: t('tree.menu.openPerson') }).click();
  await expect(page.getByText(t('relations.chain.title'))).toBeVisible();
  await capture('person-family-offline', { height: 1700 });
});

test('a work circle without a tree', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user, t('circles.types.work.example'), 'work');
  await createFamilyBuilder(user, circleId).addPerson({ first_name: 'Sam' });
  await openApp({ user, circleId, path: '/tree' });
  await expect(page.getByText(t('tree.optional.title'))).toBeVisible();
  await capture('tree-work-circle');
});

test('the relation editor', async ({ page, t, appLocale, demo, openApp, capture }) => {
  type Person = { id: string; kinship_label: string | null };
  const people = await demo.user.api.get<Person[]>(`/circles/${demo.circleId}/people`);
  const auntLabel = { en: 'aunt', ru: 'тётя' }[appLocale];
  const [aunt] = people.filter(({ kinship_label }) => kinship_label === auntLabel);
  await openApp({ ...demo, path: `/person/${aunt.id}/add-relation` });
  await expect(page.getByText(t('relations.form.role'))).toBeVisible();
  await capture('add-relative');
  await capture('add-relative-full', { height: 1400 });

  await page.getByRole('radio', { name: t('relations.roles.mother') }).click();
  await page
    .getByRole('textbox', { name: t('people.form.firstName') })
    .fill(NAMES[appLocale].female[7]);
  await page.getByRole('button', { name: t('relations.form.submit.mother') }).click();
  await expect(page.getByText(t('relations.errors.relation_too_many_parents'))).toHaveCount(2);
  await capture('add-relative-refused');

  await openApp({ ...demo, path: `/person/${aunt.id}` });
  await expect(page.getByText(t('relations.chain.title'))).toBeVisible();
  await capture('person-family', { height: 1700 });

  await page
    .getByRole('button', { name: t('relations.edit.open', { name: '' }) })
    .first()
    .click();
  await expect(page.getByText(t('relations.edit.remove'))).toBeVisible();
  await capture('relation-edit');
});

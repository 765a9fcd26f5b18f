import type { Locator, Page } from '@playwright/test';

import { createCircle, expect, test as baseTest } from '../support';
import { createFamilyBuilder, saveGeneratedFamily } from '../support/family';

type Smiths = ReturnType<typeof createFamilyBuilder> & {
  annaId: string;
  open: (path: string) => Promise<void>;
};

const test = baseTest.extend<{ smiths: Smiths }>({
  smiths: async ({ createUser, openApp }, provide) => {
    const user = await createUser();
    const circleId = await createCircle(user);
    const builder = createFamilyBuilder(user, circleId);
    const annaId = await builder.addPerson({ first_name: 'Anna', gender: 'female', is_me: true });
    await provide({ ...builder, annaId, open: (path) => openApp({ user, circleId, path }) });
  },
});

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function getCardX(card: Locator): Promise<number> {
  return Math.round((await card.boundingBox())?.x ?? NaN);
}

async function addRelativeOnCard(
  page: Page,
  card: string,
  role: string,
  name: string,
  gender: string,
) {
  await getButton(page, card).click({ delay: 700 });
  await getButton(page, role).click();
  await page.getByRole('textbox', { name: /first name/i }).fill(name);
  await page.getByRole('radio', { name: gender, exact: true }).click();
  await getButton(page, `Add ${role.toLowerCase()}`).click();
}

test("acceptance check 7: the tree labels a son's wife and a grandchild", async ({
  page,
  smiths,
  t,
}) => {
  await smiths.addRelative(smiths.annaId, 'child', { first_name: 'Ben', gender: 'male' });
  await smiths.open('/tree');

  await addRelativeOnCard(page, 'Ben, son', 'Partner', 'Cara', t('people.form.genders.female'));
  await expect(getButton(page, "Cara, son's wife")).toBeVisible();
  await addRelativeOnCard(page, 'Ben, son', 'Child', 'Dan', t('people.form.genders.male'));

  await expect(getButton(page, 'Dan, grandson')).toBeVisible();
});

test('a new user adds themselves and gets a tree', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/tree' });

  await getButton(page, 'Add myself').click();

  await expect(getButton(page, 'Anna Smith, you')).toBeVisible();
});

test('a placeholder parent is filled from its card', async ({ page, smiths }) => {
  await smiths.addRelative(smiths.annaId, 'sibling', { first_name: 'Tom', gender: 'male' });
  await smiths.open('/tree');

  await page.getByRole('button', { name: /^Unknown parent/ }).click();
  await page.getByRole('textbox', { name: /first name/i }).fill('Helen');
  await getButton(page, 'Add mum').click();

  await expect(getButton(page, 'Helen, mum')).toBeVisible();
  await expect(getButton(page, 'Tom, brother')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Unknown parent/ })).toBeHidden();
});

test('dragging from a card pans the tree, and recentring brings it back', async ({
  page,
  smiths,
}) => {
  await smiths.addRelative(smiths.annaId, 'child', { first_name: 'Ben' });
  await smiths.open('/tree');
  const card = getButton(page, 'Anna, you');
  await card.hover();
  const initialX = await getCardX(card);

  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => getCardX(card)).toBeLessThan(initialX - 40);
  await getButton(page, 'Centre on me').click();

  await expect.poll(() => getCardX(card)).toBe(initialX);
  await expect(page).toHaveURL(/\/tree$/);
});

test('"+N" opens a branch', async ({ page, smiths }) => {
  const markId = await smiths.addRelative(smiths.annaId, 'partner', { first_name: 'Mark' });
  let ancestorId = await smiths.addRelative(markId, 'parent', { first_name: 'Victor' });
  // Only a family of over 30 people has collapsed branches.
  for (let generation = 0; generation < 30; generation += 1) {
    ancestorId = await smiths.addRelative(ancestorId, 'parent', { first_name: 'Ancestor' });
  }
  await smiths.open('/tree');

  await getButton(page, 'Show 1 more relative of Mark').click();

  await expect(page.getByRole('button', { name: /^Victor/ })).toBeInViewport();
});

test('a relative added to a distant card is in view afterwards', async ({ page, smiths, t }) => {
  let youngestId = smiths.annaId;
  for (const name of ['Ben', 'Dan', 'Eli', 'Finn']) {
    youngestId = await smiths.addRelative(youngestId, 'child', {
      first_name: name,
      gender: 'male',
    });
  }
  await smiths.open('/tree');
  await expect(getButton(page, 'Anna, you')).toBeVisible();
  await page.mouse.move(40, 650);
  await page.mouse.down();
  await page.mouse.move(40, 350, { steps: 5 });
  await page.mouse.up();

  await addRelativeOnCard(
    page,
    'Finn, great-great-grandson',
    'Child',
    'Gus',
    t('people.form.genders.male'),
  );

  await expect(getButton(page, 'Gus, relative')).toBeInViewport();
});

test('pinching zooms the tree', async ({ page, context, smiths }) => {
  await smiths.addRelative(smiths.annaId, 'child', { first_name: 'Ben' });
  await smiths.open('/tree');
  const card = getButton(page, 'Anna, you');
  await expect(card).toBeVisible();
  const session = await context.newCDPSession(page);

  for (let spread = 60; spread <= 160; spread += 10) {
    const touchPoints = [195 - spread, 195 + spread].map((x, id) => ({ id, x, y: 420 }));
    const type = spread === 60 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await card.boundingBox())?.width).toBeGreaterThan(150);
});

test('a person is opened from the tree and shown in it again', async ({ page, smiths }) => {
  await smiths.addRelative(smiths.annaId, 'child', { first_name: 'Ben', gender: 'male' });
  await smiths.open('/tree');

  await getButton(page, 'Ben, son').click();
  await expect(getButton(page, 'Anna, His mum · you')).toBeVisible();
  await getButton(page, 'Show in tree').click();

  await expect(page.getByText('Around Ben')).toBeVisible();
});

test('the tree is readable while the server is unreachable', async ({ page, smiths }) => {
  await smiths.addRelative(smiths.annaId, 'child', { first_name: 'Ben', gender: 'male' });
  await smiths.open('/tree');
  await expect(getButton(page, 'Ben, son')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('relations');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(getButton(page, 'Ben, son')).toBeVisible();
});

test('a large tree mounts only what is near the viewport', async ({
  page,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  const names = { male: ['Adam'], female: ['Eve'] };
  await saveGeneratedFamily(user, circleId, { personCount: 100, viewerIndex: 0, names });
  await openApp({ user, circleId, path: '/tree' });
  await expect(page.getByRole('button', { name: /, you$/ })).toBeInViewport();

  const cardCount = await page.getByRole('button', { name: /^(Adam|Eve),/ }).count();

  expect(cardCount).toBeLessThan(30);
});

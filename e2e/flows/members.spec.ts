import { expect } from '../support';
import { test } from '../support/sharedCircle';

test('acceptance check 3: a contributor can edit another member’s person only after becoming an editor', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner, contributor },
}) => {
  const rose = await owner.api.post(`/circles/${circleId}/people`, { first_name: 'Rose' });
  async function editRoseAsBen() {
    await openApp({ user: contributor, circleId, path: `/person/${rose.id}` });
    await page.getByRole('button', { name: 'More actions' }).click();
    await page.getByRole('button', { name: 'Edit details' }).click();
  }

  await editRoseAsBen();
  await expect(page.getByText(/You can change only what you added/)).toBeVisible();

  await openApp({ user: owner, circleId, path: '/members' });
  await page.getByRole('button', { name: 'Ben, Contributor' }).click();
  await page.getByRole('radio', { name: /^Editor/ }).click();
  await expect(page.getByRole('button', { name: 'Ben, Editor' })).toBeVisible();

  await editRoseAsBen();
  await page.getByRole('textbox', { name: 'Last name', exact: true }).fill('Walker');
  await page.getByRole('button', { name: 'Save person' }).click();
  await expect(page.getByRole('heading', { name: 'Rose Walker' })).toBeVisible();
});

test('removing a member also revokes open invites', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner, contributor },
}) => {
  await openApp({ user: owner, circleId, path: '/members' });

  await page.getByRole('button', { name: 'Ben, Contributor' }).click();
  await page.getByRole('button', { name: 'Remove from circle' }).click();
  await expect(page.getByRole('switch', { name: /^Also revoke invite links/ })).toBeChecked();
  await page.getByRole('button', { name: 'Remove from circle' }).click();

  await expect(page.getByText('Member removed')).toBeVisible();
  expect(await contributor.api.get('/circles')).toEqual([]);
  expect(await owner.api.get(`/circles/${circleId}/invites`)).toEqual([]);
});

test('a removed member’s device forgets the circle', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner, contributor },
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await owner.api.post(`/circles/${circleId}/people`, { first_name: 'Rosamund' });
  await openApp({ user: contributor, circleId, path: '/people' });
  await expect.poll(readStorage).toContain('Rosamund');

  await owner.api.delete(`/circles/${circleId}/members/${contributor.id}`);
  await page.goto('/members');

  await expect(page.getByText('Create your first circle or open an invite link.')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Rosamund');
});

test('an owner leaves only after transferring ownership', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner, contributor },
}) => {
  const dialog = page.getByRole('dialog');
  await openApp({ user: owner, circleId, path: '/circle-settings' });

  await page.getByRole('button', { name: 'Leave circle' }).click();
  await dialog.getByRole('button', { name: 'Transfer ownership' }).click();
  await dialog.getByRole('button', { name: 'Ben, Contributor' }).click();
  await dialog.getByRole('button', { name: 'Transfer ownership' }).click();
  await expect(page.getByText('Ben is now the owner')).toBeVisible();
  await page.getByRole('button', { name: 'Leave circle' }).click();
  await dialog.getByRole('button', { name: 'Leave circle' }).click();

  await expect(page.getByText('Create your first circle or open an invite link.')).toBeVisible();
  expect(await contributor.api.get('/circles')).toMatchObject([{ role: 'owner', member_count: 1 }]);
});

test('the owner renames the circle', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner },
}) => {
  await openApp({ user: owner, circleId, path: '/circle-settings' });

  await page.getByRole('button', { name: 'Name, Smiths' }).click();
  await page.getByRole('textbox', { name: 'What is it called?' }).fill('Walkers');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Name, Walkers' })).toBeVisible();
});

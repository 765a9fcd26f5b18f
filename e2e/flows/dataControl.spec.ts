import { readFile } from 'node:fs/promises';

import { expect } from '../support';
import { test } from '../support/sharedCircle';

test('acceptance check 11: the export holds the people, dates and stories that the user can read', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner, contributor },
}) => {
  const circlePath = `/circles/${circleId}`;
  const birth = { precision: 'day', year: 1937, month: 1, day: 11 };
  const story = { body: 'Every Sunday.', kind: 'memory' };
  await owner.api.post(`${circlePath}/people`, { first_name: 'Rose', birth });
  await owner.api.post(`${circlePath}/stories`, { ...story, title: 'Pie', visibility: 'circle' });
  await owner.api.post(`${circlePath}/stories`, {
    ...story,
    title: 'Secret',
    visibility: 'private',
  });
  await openApp({ user: contributor, circleId, path: '/settings' });

  await page.getByRole('button', { name: /^Export my data/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Without photos/ }).click();

  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported.circles).toMatchObject([
    {
      people: [{ first_name: 'Rose', birth }],
      dates: [{ kind: 'birthday', rule: { month: 1, day: 11 } }],
      stories: [{ title: 'Pie' }],
    },
  ]);
});

test('a person is restored from Recently deleted', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner },
}) => {
  const rose = await owner.api.post(`/circles/${circleId}/people`, { first_name: 'Rose' });
  await owner.api.delete(`/circles/${circleId}/people/${rose.id}`);
  await openApp({ user: owner, circleId, path: '/recently-deleted' });

  await page.getByRole('button', { name: 'Restore Rose' }).click();

  await expect(page.getByText('Nothing here')).toBeVisible();
  expect(await owner.api.get(`/circles/${circleId}/people`)).toMatchObject([{ id: rose.id }]);
});

test('an owner deletes their circle and their account on one screen', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner },
}) => {
  await openApp({ user: owner, circleId, path: '/settings' });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await page.getByRole('button', { name: 'Delete circle' }).click();
  await expect(page.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type the circle’s name' }).fill('Smiths');
  await page.getByRole('button', { name: 'Delete for everyone' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(owner.api.get('/me')).rejects.toThrow(/401/);
});

test('an owner transfers their circle without leaving the account deletion screen', async ({
  page,
  openApp,
  sharedCircle: { circleId, owner, contributor },
}) => {
  await openApp({ user: owner, circleId, path: '/delete-account' });

  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await page.getByRole('button', { name: 'Ben, Contributor' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Transfer ownership' }).click();

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
  expect(await contributor.api.get('/circles')).toMatchObject([{ role: 'owner' }]);
});

import type { Page } from '@playwright/test';

import { createEmailAddress, expect, readSignInCode, signInWithCode } from '../support';
import { test } from '../support/sharedCircle';

const DRAFT_TITLE = 'The missed train';

async function writeDraft(page: Page) {
  await page.getByRole('button', { name: 'Write a story' }).click();
  await page.getByLabel('What is it called?').fill(DRAFT_TITLE);
}

test.describe('a session that is revoked while a story is being written', () => {
  test.beforeEach(async ({ page, openApp, sharedCircle: { circleId, owner } }) => {
    await openApp({ user: owner, circleId, path: '/chronicle' });
    await writeDraft(page);
    await owner.api.post('/auth/sign-out');
    await page.getByRole('button', { name: 'Save story' }).click();
    await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  });

  test('keeps the draft for its author', async ({ page, server, sharedCircle: { owner } }) => {
    await signInWithCode(page, server, owner.email);

    await page.getByRole('tab', { name: 'Chronicle' }).click();

    await expect(page.getByText(DRAFT_TITLE)).toBeVisible();
  });

  test('deletes the draft when another user signs in', async ({ page, server, sharedCircle }) => {
    await signInWithCode(page, server, sharedCircle.contributor.email);

    await page.getByRole('button', { name: /^Smiths/ }).click();
    await page.getByRole('tab', { name: 'Chronicle' }).click();

    await expect(page.getByText('Write the first memory')).toBeVisible();
    await expect(page.getByText(DRAFT_TITLE)).toHaveCount(0);
  });
});

test('signing out offline revokes the session when the connection returns', async ({
  page,
  context,
  openApp,
  sharedCircle: { circleId, owner },
}) => {
  await openApp({ user: owner, circleId, path: '/settings' });
  await expect(page.getByText(owner.email)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();

  await context.setOffline(false);

  await expect(() => expect(owner.api.get('/me')).rejects.toThrow('status 401')).toPass({
    timeout: 20_000,
  });
});

test('an e-mailed code can be entered after a restart', async ({ page, server }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Your e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('textbox', { name: 'Your code' })).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: 'Enter the code' }).click();
  await page.getByRole('textbox', { name: 'Your code' }).fill(await readSignInCode(server, email));

  await expect(page.getByRole('textbox', { name: 'What is your name?' })).toBeVisible();
});

test('Back from a deep link opens Circles for a user without a circle', async ({
  page,
  createUser,
  openApp,
}) => {
  await openApp({ user: await createUser(), path: '/delete-account' });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Your circles' })).toBeVisible();
});

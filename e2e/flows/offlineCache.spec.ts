import type { Page } from '@playwright/test';

import { createCircle, expect, test, type TestUser } from '../support';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

let user: TestUser;
let circleId: string;

test.beforeEach(async ({ page, createUser, openApp }) => {
  user = await createUser();
  circleId = await createCircle(user);
  await user.api.post(`/circles/${circleId}/people`, { first_name: 'Rose', last_name: 'Walker' });
  await openApp({ user, circleId, path: '/people' });
  await expect.poll(() => readStorage(page)).toContain('Walker');
});

test('a cold start without a network shows the cached people', async ({ page }) => {
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));

  await page.reload();

  await expect(page.getByText('Rose Walker')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
});

test('an unchanged list is revalidated with a 304', async ({ page, context }) => {
  await page.clock.setSystemTime(Date.now() + 60_000);
  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  const response = page.waitForResponse('**/people');

  await context.setOffline(false);

  expect((await response).status()).toBe(304);
  await expect(page.getByText('Rose Walker')).toBeVisible();
});

test('a deleted circle leaves the screen and the cache', async ({ page }) => {
  await user.api.delete(`/circles/${circleId}`);

  await page.reload();

  await expect(page.getByText('Create your first circle or open an invite link.')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Walker');
});

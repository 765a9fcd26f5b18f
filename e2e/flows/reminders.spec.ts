import type { Page } from '@playwright/test';

import { createCircle, expect, signInWithCode, test, type TestUser } from '../support';

const NOW = '2027-01-11T12:00:00Z';

async function addRose(user: TestUser, circleId: string, day: number): Promise<void> {
  const birth = { precision: 'day', year: 1937, month: 1, day };
  await user.api.post(`/circles/${circleId}/people`, { first_name: 'Rose', birth });
}

function getScheduledTitles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.fakePushGateway.messages.map(({ title }) => title));
}

test.beforeEach(async ({ page, server }) => {
  await server.setClock(NOW);
  await page.clock.setSystemTime(NOW);
});

test('a user connects Telegram and gets a reminder there', async ({
  page,
  request,
  server,
  createUser,
  openApp,
}) => {
  const chatId = 1001;
  const user = await createUser();
  const circleId = await createCircle(user);
  await addRose(user, circleId, 14);
  // The test plays Telegram's part, so the link is not followed.
  await page.addInitScript(() => (window.open = () => null));
  await openApp({ user, circleId, path: '/settings' });

  const linkResponse = page.waitForResponse('**/me/telegram-link');
  await page.getByRole('button', { name: 'Connect Telegram' }).click();
  const token = new URL((await (await linkResponse).json()).url).searchParams.get('start');
  await request.post(`${server.telegramUrl}/user-messages`, {
    form: { chat_id: chatId, text: `/start ${token}` },
  });
  await expect(page.getByRole('switch', { name: 'Telegram, Connected' })).toBeChecked();
  await server.runJob('send-reminders');

  const response = await request.get(`${server.telegramUrl}/messages?chat_id=${chatId}`);
  expect(await response.json()).toContainEqual(expect.stringContaining('Rose turns 90 in 3 days'));
});

test('a test reminder arrives by e-mail', async ({ page, server, createUser, openApp }) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/settings' });

  await page.getByRole('button', { name: 'Send me a test reminder' }).click();

  await expect(page.getByText('Sent to your e-mail.')).toBeVisible();
  expect(await server.readInbox(user.email)).toMatchObject([{ subject: 'Your reminders work' }]);
});

test('a notification opens its date in another circle', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  await addRose(user, await createCircle(user), 20);
  await openApp({ user, circleId: await createCircle(user, 'Office', 'work'), path: '/settings' });

  await page.getByRole('switch', { name: /^On this phone/ }).click();
  await expect
    .poll(() => getScheduledTitles(page))
    .toEqual(['Rose turns 90 in 3 days', 'Rose turns 90 today']);
  await page.evaluate(() => window.fakePushGateway.tapMessage(0));

  await expect(page).toHaveURL(/\/date\//);
  await expect(page.getByText('Rose turns 90').first()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the button in a reminder e-mail opens the date', async ({
  page,
  server,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await addRose(user, await createCircle(user), 14);
  await server.runJob('send-reminders');
  const [email] = await server.readInbox(user.email);

  await page.goto(`${server.url}${email.text.match(/\/open\/\S+/)?.[0]}`);
  const deepLink = await page.getByRole('link', { name: 'Open Rowan' }).getAttribute('href');
  await openApp({ user, path: deepLink?.replace('rowan://', '/') });

  await expect(page).toHaveURL(/\/date\//);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an e-mail link resumes after sign-in', async ({ page, server, createUser }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  // Past the delay between two sign-in codes.
  await server.setClock('2027-01-11T12:05:00Z');
  await page.goto(`/open?circleId=${circleId}&path=/dates`);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInWithCode(page, server, user.email);

  await expect(page.getByRole('heading', { name: 'Dates', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('unsubscribing turns the e-mail switch off', async ({ page, server, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await addRose(user, circleId, 14);
  await server.runJob('send-reminders');
  const [email] = await server.readInbox(user.email);

  await page.goto(`${server.url}${email.text.match(/\/unsubscribe\/\S+/)?.[0]}`);
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByText('Reminder e-mails are off')).toBeVisible();

  await openApp({ user, circleId, path: '/settings' });
  await expect(page.getByRole('switch', { name: /^By e-mail/ })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: /^Monthly newsletter/ })).toBeChecked();
});

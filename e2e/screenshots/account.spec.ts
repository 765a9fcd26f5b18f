import { createCircle, createEmailAddress, expect, readSignInCode, test } from '../support';

test('sign-in and profile setup', async ({ page, server, t, capture }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await capture('sign-in');

  await page.getByRole('textbox', { name: t('auth.emailLabel') }).fill(email);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  const code = await readSignInCode(server, email);
  const codeInput = page.getByRole('textbox', { name: t('auth.codeLabel') });
  await codeInput.fill(code === '123456' ? '654321' : '123456');
  await expect(page.getByText(t('auth.errors.code_wrong'))).toBeVisible();
  await capture('sign-in-wrong-code');

  await page.goto('/');
  await expect(page.getByText(email)).toBeVisible();
  await capture('sign-in-code-sent');

  await page.getByRole('button', { name: t('auth.enterCode') }).click();
  await codeInput.fill(code);
  await expect(page.getByText(t('settings.profile.setupTitle'))).toBeVisible();
  await capture('profile-setup');

  await page.getByRole('button', { name: t('settings.profile.timeZoneLabel') }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('profile-time-zones');
});

test('a new user without a circle', async ({ page, t, createUser, openApp, capture }) => {
  await openApp({ user: await createUser() });
  await expect(page.getByText(t('circles.emptyMessage'))).toBeVisible();
  await capture('circles-empty');

  await page.getByRole('button', { name: t('circles.create') }).click();
  await expect(page.getByText(t('circles.newTitle'))).toBeVisible();
  await capture('circle-new');
});

test('several circles', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const longName = 'The Featherstonehaugh-Cholmondeley and Преображенские family';
  const circleId = await createCircle(user, longName);
  await createCircle(user, t('circles.types.friends.example'), 'friends');
  await createCircle(user, t('circles.types.work.example'), 'work');
  await openApp({ user });
  await expect(page.getByText(longName)).toBeVisible();
  await capture('circles');

  await openApp({ user, circleId, path: '/settings' });
  await page.getByRole('button', { name: t('circles.switchLabel', { name: longName }) }).click();
  await expect(page.getByText(t('circles.title'))).toBeVisible();
  await capture('circle-switcher');
});

test('settings', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/settings' });
  await expect(page.getByText(demo.user.email)).toBeVisible();
  await capture('settings');
  await capture('settings-full', { height: 1800 });

  await page.getByText(demo.user.email).click();
  await expect(page.getByText(t('settings.profile.title'))).toBeVisible();
  await capture('profile');
});

test('settings without a circle or a reminder channel', async ({
  page,
  t,
  createUser,
  openApp,
  capture,
}) => {
  await openApp({ user: await createUser({ email_on: false }), path: '/account' });
  await expect(page.getByText(t('settings.noChannel.title'))).toBeVisible();
  await capture('settings-no-channel');
});

test('circles that fail to load', async ({ page, t, createUser, openApp, capture }) => {
  await page.route('**/api/circles', (route) => route.fulfill({ status: 500, json: {} }));
  await openApp({ user: await createUser() });
  await expect(page.getByText(t('common.failures.unexpected'))).toBeVisible();
  await capture('circles-error');
});

test('an unknown page', async ({ page, t, capture }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText(t('common.pageNotFound.title'))).toBeVisible();
  await capture('page-not-found');
});

test('signing out with a draft', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/story/new' });
  await page.getByRole('textbox').first().fill(t('circles.types.friends.example'));
  await page.goto('/settings');

  await page.getByRole('button', { name: t('settings.signOut.action') }).click();
  await expect(page.getByText(t('settings.signOut.confirmWithDrafts'))).toBeVisible();
  await capture('sign-out-draft');
});

import {
  completeProfileSetup,
  createCircle,
  createEmailAddress,
  expect,
  signInWithCode,
  test,
} from '../support';

test('acceptance check 1: a new user creates a circle, owns it and sees an empty Home', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInWithCode(page, server, createEmailAddress());
  await completeProfileSetup(page, 'Anna Smith');
  await expect(page.getByText('Create your first circle or open an invite link.')).toBeVisible();

  await page.getByRole('button', { name: 'Create circle' }).click();
  await page.getByRole('textbox', { name: 'What is it called?' }).fill('Smiths');
  await page.getByRole('button', { name: 'Create circle' }).click();

  await expect(page.getByText('Whose birthday do you never want to miss?')).toBeVisible();
  await page.getByRole('button', { name: 'Smiths, switch circle' }).click();
  await expect(page.getByRole('radio', { name: 'Smiths, 1 member · Owner' })).toBeChecked();
});

test('the app reopens the circle that was opened last', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user, 'Smiths');
  await createCircle(user, 'Our team', 'work');
  await openApp({ user, circleId });
  await page.getByRole('button', { name: 'Smiths, switch circle' }).click();
  await page.getByRole('radio', { name: /^Our team/ }).click();
  await expect(page.getByRole('button', { name: 'Our team, switch circle' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Our team, switch circle' })).toBeVisible();
});

test('a second circle opens on Home', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/settings' });

  await page.getByRole('button', { name: 'Smiths, switch circle' }).click();
  await page.getByRole('button', { name: 'Create circle' }).click();
  await page.getByRole('textbox', { name: 'What is it called?' }).fill('Walkers');
  await page.getByRole('button', { name: 'Create circle' }).click();

  await expect(page.getByRole('heading', { name: 'Hello, Anna' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Walkers, switch circle' })).toBeVisible();
});

test('changing the language translates the app', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/settings' });

  await page.getByRole('button', { name: 'Language, English' }).click();
  await page.getByRole('radio', { name: 'Русский' }).click();

  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
});

test('signing out revokes the session and empties the device', async ({
  page,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/settings' });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect(() => expect(user.api.get('/me')).rejects.toThrow('status 401')).toPass();
});

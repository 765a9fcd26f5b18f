import {
  completeProfileSetup,
  createCircle,
  createEmailAddress,
  expect,
  signInWithCode,
  test,
  type TestUser,
} from '../support';

async function createInvite(owner: TestUser, circleId: string) {
  return owner.api.post<{ token: string; url: string }>(`/circles/${circleId}/invites`);
}

test('acceptance check 2: an invitee joins as contributor, and a revoked link is no longer valid', async ({
  page,
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const circleId = await createCircle(owner);
  await openApp({ user: owner, circleId, path: '/circle-settings' });
  await page.getByRole('button', { name: 'Create invite link' }).click();
  const invitePath = new URL(await page.getByText(/\/join\//).innerText()).pathname;

  await openApp({ user: await createUser({ display_name: 'Ben' }), path: invitePath });
  await expect(page.getByText('Anna Smith invites you to')).toBeVisible();
  await page.getByRole('button', { name: 'Join circle' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('Hello, Ben')).toBeVisible();

  await openApp({ user: owner, circleId, path: '/members' });
  await expect(page.getByRole('button', { name: 'Ben, Contributor' })).toBeVisible();
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await expect(page.getByText(/1 person joined/)).toBeVisible();
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByText('Link revoked')).toBeVisible();

  await openApp({ user: await createUser(), path: invitePath });
  await expect(page.getByText('This invite is no longer valid')).toBeVisible();
});

test('an invite survives sign-in, a restart and profile setup', async ({
  page,
  server,
  createUser,
}) => {
  const owner = await createUser();
  const circleId = await createCircle(owner);
  const rose = await owner.api.post(`/circles/${circleId}/people`, { first_name: 'Rose' });
  const { token } = await createInvite(owner, circleId);

  await page.goto(`/join/${token}`);
  await page.getByRole('button', { name: 'Sign in to join' }).click();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^Your invite is saved/)).toBeVisible();
  await signInWithCode(page, server, createEmailAddress());
  await completeProfileSetup(page, 'Rose');
  await page.getByRole('button', { name: 'Join circle' }).click();
  await expect(page.getByText('Which person are you?')).toBeVisible();
  await page.getByRole('button', { name: /^Rose/ }).click();

  await expect(page.getByText('Hello, Rose')).toBeVisible();
  expect(await owner.api.get(`/circles/${circleId}/members`)).toContainEqual(
    expect.objectContaining({ display_name: 'Rose', me_person_id: rose.id }),
  );
});

test('a pasted message opens its invite', async ({ page, createUser, openApp }) => {
  const owner = await createUser();
  const { url } = await createInvite(owner, await createCircle(owner));
  await openApp({ user: await createUser() });

  await page.getByRole('button', { name: 'I have an invite link' }).click();
  await page.getByRole('textbox', { name: 'Your invite link' }).fill(`Join us: ${url}`);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Smiths' })).toBeVisible();
});

test('an existing member goes straight to the circle', async ({ page, createUser, openApp }) => {
  const owner = await createUser();
  const otherCircleId = await createCircle(owner, 'Office');
  const { token } = await createInvite(owner, await createCircle(owner));

  await openApp({ user: owner, circleId: otherCircleId, path: `/join/${token}` });

  await expect(page.getByRole('button', { name: 'Smiths, switch circle' })).toBeVisible();
});

test('the join page copies the invite', async ({ page, context, createUser }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const owner = await createUser();
  const { url } = await createInvite(owner, await createCircle(owner));
  await page.goto(url);

  await page.getByRole('button', { name: 'Copy invite' }).click();

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});

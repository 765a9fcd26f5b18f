import { createCircle, expect, test } from '../support';

test('circle settings and members', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/circle-settings' });
  await page.getByRole('button', { name: t('sharing.invites.create') }).waitFor();
  await capture('circle-settings');

  await page.getByRole('button', { name: t('sharing.invites.create') }).click();
  await expect(page.getByText(/\/join\//)).toBeVisible();
  await capture('circle-settings-invite');

  await page.getByRole('button', { name: t('sharing.circleSettings.delete') }).click();
  await expect(page.getByText(t('account.export.first'))).toBeVisible();
  await capture('circle-delete');

  await openApp({ ...demo, path: '/members' });
  const contributorRow = page.getByRole('button', { name: t('circles.roles.contributor') });
  await expect(contributorRow).toBeVisible();
  await capture('members');

  await contributorRow.click();
  await expect(page.getByText(t('sharing.members.remove'))).toBeVisible();
  await capture('member-role');

  await page.getByRole('button', { name: t('sharing.members.remove') }).click();
  await expect(page.getByText(t('sharing.members.revokeInvitesHint'))).toBeVisible();
  await capture('member-remove');

  await demo.user.api.delete(`/circles/${demo.circleId}/invites`);
});

test('joining', async ({ page, t, demo, createUser, openApp, capture }) => {
  const invitesPath = `/circles/${demo.circleId}/invites`;
  const invite = await demo.user.api.post<{ token: string; url: string }>(invitesPath);
  await page.goto(invite.url);
  await capture('join-web-page');

  await page.goto(`/join/${invite.token}`);
  await expect(page.getByText(t('sharing.join.signedOutTitle'))).toBeVisible();
  await capture('join-signed-out');

  await page.getByRole('button', { name: t('sharing.join.signIn') }).click();
  await expect(page.getByText(t('auth.inviteSaved'))).toBeVisible();
  await capture('sign-in-with-invite');

  const user = await createUser();
  await openApp({ user, path: '/join' });
  await expect(page.getByText(t('sharing.join.pasteHint'))).toBeVisible();
  await capture('join-paste');

  await openApp({ user, path: '/join/unknown' });
  await expect(page.getByText(t('sharing.join.invalidMessage'))).toBeVisible();
  await capture('join-invalid');

  await openApp({ user, path: `/join/${invite.token}` });
  await expect(page.getByText(t('sharing.join.privacy'))).toBeVisible();
  await capture('join');

  await page.getByRole('button', { name: t('sharing.join.accept') }).click();
  await expect(page.getByRole('button', { name: t('common.skip') })).toBeVisible();
  await capture('which-person');

  const owner = await demo.user.api.get<{ display_name: string }>('/me');
  await openApp({ user, circleId: demo.circleId, path: '/circle-settings' });
  await expect(
    page.getByText(t('sharing.invites.ownerOnly', { name: owner.display_name })),
  ).toBeVisible();
  await capture('circle-settings-contributor');

  await page.getByRole('button', { name: t('sharing.circleSettings.leave') }).click();
  await expect(page.getByText(t('sharing.circleSettings.leaveMessage'))).toBeVisible();
  await capture('circle-leave');

  await user.api.delete('/me');
  await demo.user.api.delete(invitesPath);
});

test('recently deleted', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/recently-deleted' });
  await expect(page.getByText(t('sharing.deleted.emptyTitle'))).toBeVisible();
  await capture('recently-deleted-empty');

  for (const first_name of ['Rose', 'Александра Преображенская-Featherstonehaugh']) {
    const person = await user.api.post(`/circles/${circleId}/people`, { first_name });
    await user.api.delete(`/circles/${circleId}/people/${person.id}`);
  }
  await page.reload();
  await expect(page.getByText('Rose')).toBeVisible();
  await capture('recently-deleted');
});

test('privacy and account deletion', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/privacy' });
  await expect(page.getByText(t('account.privacy.headline'))).toBeVisible();
  await capture('privacy', { height: 1900 });

  await openApp({ ...demo, path: '/delete-account' });
  await expect(page.getByText(t('account.deletion.ownedMessage'))).toBeVisible();
  await capture('delete-account', { height: 1300 });
});

test('members that are loading, failing and offline', async ({
  page,
  context,
  t,
  demo,
  openApp,
  capture,
}) => {
  const membersUrl = '**/api/circles/*/members';
  await page.route(membersUrl, () => {});
  await openApp({ ...demo, path: '/members' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('members-loading');

  await page.route(membersUrl, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await expect(page.getByText(t('common.failures.unexpected'))).toBeVisible();
  await capture('members-error');

  await page.unroute(membersUrl);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('sharing.members.rolesTitle'))).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('status')).toBeVisible();
  await capture('members-offline');
});

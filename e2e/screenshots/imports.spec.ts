import { createCircle, expect, test } from '../support';
import { chooseImportFile, FAMILY_GEDCOM } from '../support/importFile';

const CONTACTS_ACCESS_KEY = 'browserContacts.access';

test('contacts import', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/import/contacts' });
  await expect(page.getByText(t('imports.contacts.askable.title'))).toBeVisible();
  await capture('import-contacts-ask');

  await page.getByRole('button', { name: t('imports.contacts.askable.action') }).click();
  const selectAllButtons = page.getByRole('button', { name: t('imports.contacts.selectAll') });
  await selectAllButtons.first().click();
  await capture('import-contacts');

  await selectAllButtons.click();
  await page.getByRole('button', { name: t('imports.contacts.continue', { count: 8 }) }).click();
  await expect(page.getByText(t('imports.match.hint'))).toBeVisible();
  await capture('import-review-matches');
});

for (const access of ['denied', 'limited'] as const) {
  test(`contacts with ${access} access`, async ({ page, t, demo, openApp, capture }) => {
    await page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [CONTACTS_ACCESS_KEY, access],
    );
    await openApp({ ...demo, path: '/import/contacts' });
    await expect(page.getByText(t(`imports.contacts.${access}.message`))).toBeVisible();
    await capture(`import-contacts-${access}`);
  });
}

test('GEDCOM import', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/import/file' });
  const gedcom = FAMILY_GEDCOM.replace('1 NOTE', '1 BIRT\n2 DATE 31 FEB 1990\n1 NOTE');
  await chooseImportFile(page, t('imports.file.choose'), gedcom);
  await expect(page.getByText('David Smith')).toBeVisible();
  await capture('import-review');

  await page.getByRole('radio', { name: t('imports.review.tabs.leftOut') }).click();
  await capture('import-review-left-out');

  await page.getByRole('button', { name: t('imports.review.add', { count: 4 }) }).click();
  await expect(page.getByText(t('imports.result.added', { count: 4 }))).toBeVisible();
  await capture('import-result');

  await page.reload();
  await expect(page.getByText(t('imports.recent'))).toBeVisible();
  await capture('import-file');
});

test('files that need attention', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/import/file' });
  await chooseImportFile(page, t('imports.file.choose'), 'Name,Birthday\nAnn,03.05.1990');
  await expect(page.getByText(t('imports.dateOrder.message'))).toBeVisible();
  await capture('import-date-order');

  await chooseImportFile(page, t('imports.file.chooseAgain'), 'Ann,03.05.1990');
  await expect(page.getByText(t('imports.file.rejectedTitle'))).toBeVisible();
  await capture('import-rejected');

  // The request is never answered.
  await page.route('**/imports', () => {});
  await chooseImportFile(page, t('imports.file.chooseAgain'), FAMILY_GEDCOM);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('import-progress');
});

test('commit in progress', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/import/file' });
  // The commit is never answered.
  await page.route('**/commit', () => {});
  await page.route('**/progress', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { fraction: 0.6 } }),
  );
  await chooseImportFile(page, t('imports.file.choose'), 'Name\nZelda Quill');
  await page.getByRole('button', { name: t('imports.review.add', { count: 1 }) }).click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');
  await capture('import-commit-progress');
});

test('merge', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  const fields = { first_name: 'Rose', last_name: 'Smith' };
  const birth = { precision: 'year', year: 1937 };
  const rose = await user.api.post(`/circles/${circleId}/people`, { ...fields, birth });
  await user.api.post(`/circles/${circleId}/people`, {
    ...fields,
    middle_name: 'Mary',
    birth: { precision: 'day', year: 1937, month: 1, day: 11 },
  });
  await openApp({ user, circleId, path: `/person/${rose.id}/merge` });
  await expect(page.getByText('Rose Mary Smith')).toBeVisible();
  await capture('person-merge');

  await page.getByRole('button', { name: t('imports.merge.submit'), exact: true }).click();
  await expect(page.getByText(t('imports.merge.confirmTitle'))).toBeVisible();
  await capture('person-merge-confirm');
});

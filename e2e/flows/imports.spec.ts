import { readFile } from 'node:fs/promises';

import { createCircle, expect, test, type TestUser } from '../support';
import { chooseImportFile, FAMILY_GEDCOM } from '../support/importFile';

let user: TestUser;
let circleId: string;

test.beforeEach(async ({ createUser }) => {
  user = await createUser();
  circleId = await createCircle(user);
});

function listPeople() {
  return user.api.get(`/circles/${circleId}/people`);
}

test('a GEDCOM file is reviewed, added and listed in People', async ({ page, openApp }) => {
  await openApp({ user, circleId, path: '/import/file' });

  await chooseImportFile(page, 'Choose a file', FAMILY_GEDCOM);
  await page.getByRole('button', { name: 'Add 4 people' }).click();
  await page.getByRole('button', { name: 'See everyone' }).click();

  await expect(page.getByRole('button', { name: /Helen Smith/ })).toBeVisible();
});

test('an import is undone from the list of recent imports', async ({ page, openApp }) => {
  await openApp({ user, circleId, path: '/import/file' });
  await chooseImportFile(page, 'Choose a file', FAMILY_GEDCOM);
  await page.getByRole('button', { name: 'Add 4 people' }).click();
  await expect(page.getByText('4 people added')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();

  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await listPeople()).toEqual([]);
});

test('an ambiguous CSV date is asked about, not guessed', async ({ page, openApp }) => {
  await openApp({ user, circleId, path: '/import/file' });

  await chooseImportFile(page, 'Choose a file', 'Name;Birthday\nAnn Lee;03/05/1990\n');
  await page.getByRole('button', { name: /5 March/ }).click();

  await expect(page.getByText('5 March 1990')).toBeVisible();
});

test('a chosen contact is added with a yearless birthday', async ({ page, openApp }) => {
  await openApp({ user, circleId, path: '/import/contacts' });

  await page.getByRole('button', { name: 'Show my contacts' }).click();
  await page.getByRole('checkbox', { name: /José García/ }).click();
  await page.getByRole('button', { name: 'Continue with 1 person' }).click();
  await page.getByRole('button', { name: 'Add 1 person' }).click();

  await expect(page.getByText('1 person added')).toBeVisible();
  expect(await listPeople()).toMatchObject([{ birth: { year: null, month: 9, day: 2 } }]);
});

test('two people are merged into the one whose details stay', async ({ page, openApp }) => {
  const peoplePath = `/circles/${circleId}/people`;
  const rosie = await user.api.post(peoplePath, { first_name: 'Rosie', phone: '555 0101' });
  const rose = await user.api.post(peoplePath, { first_name: 'Rose', last_name: 'Smith' });
  await openApp({ user, circleId, path: `/person/${rosie.id}/merge` });

  await page.getByRole('button', { name: /Who is the same person/ }).click();
  await page.getByRole('dialog').getByText('Rose Smith').click();
  await page
    .getByRole('radio', { name: /Rose Smith/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, merge' }).click();

  await expect(page).toHaveURL(new RegExp(`/person/${rose.id}$`));
  expect(await listPeople()).toMatchObject([{ first_name: 'Rose', phone: '555 0101' }]);
});

test('the tree is exported as GEDCOM from Settings', async ({ page, openApp }) => {
  await user.api.post(`/circles/${circleId}/people`, { first_name: 'Семён', last_name: 'Орлов' });
  await openApp({ user, circleId, path: '/settings' });

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export the family tree/ }).click();
  const download = await downloadPromise;

  expect(await readFile(await download.path(), 'utf8')).toContain('1 NAME Семён /Орлов/');
});

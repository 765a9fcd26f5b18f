import type { Page } from '@playwright/test';

import { createCircle, expect, test } from '../support';

const NOW = '2025-01-15T12:00:00Z';

async function selectOption(page: Page, fieldName: RegExp, optionName: RegExp): Promise<void> {
  await page.getByRole('button', { name: fieldName }).click();
  const option = page.getByRole('dialog').getByRole('radio', { name: optionName });
  await option.click();
  await expect(option).toBeHidden();
}

async function pickValue(page: Page, fieldName: string, value: string): Promise<void> {
  await page.getByRole('button', { name: fieldName, exact: true }).click();
  await page.getByRole('dialog').getByLabel(fieldName, { exact: true }).fill(value);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page, server, createUser, openApp }) => {
  await server.setClock(NOW);
  await page.clock.setSystemTime(NOW);
  const user = await createUser();
  const circleId = await createCircle(user, 'Smiths');
  await user.api.post(`/circles/${circleId}/people`, { first_name: 'Rose' });
  await openApp({ user, circleId, path: '/dates' });
});

async function openEditor(page: Page, kind: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a date' }).first().click();
  await page.getByRole('radio', { name: kind, exact: true }).click();
}

test('acceptance check 4: the last Sunday of May 2025 is 25 May', async ({ page }) => {
  await openEditor(page, 'Event');

  await selectOption(page, /^When does it happen/, /^A weekday of the month/);
  await selectOption(page, /^Which week/, /^Last/);
  await selectOption(page, /^Day of the week/, /^Sunday/);
  await selectOption(page, /^Month/, /^May/);

  await expect(page.getByLabel('25 May 2025')).toContainText('25 May');
});

test('acceptance check 5: western Easter 2025 is 20 April', async ({ page }) => {
  await openEditor(page, 'Holiday');

  await selectOption(page, /^When does it happen/, /^Moves with Easter/);
  await page.getByRole('radio', { name: 'Western', exact: true }).click();

  await expect(page.getByLabel('20 April 2025')).toContainText('20 Apr');
});

test('a timed event is added, renamed, deleted and restored', async ({ page }) => {
  await openEditor(page, 'Event');
  await page.getByRole('textbox', { name: 'What is it called?' }).fill('Lunch');
  await pickValue(page, 'Date', '2025-01-18');
  await pickValue(page, 'Starts at', '13:00');
  await pickValue(page, 'Ends at', '16:00');
  await page.getByRole('button', { name: 'Save date' }).click();

  await page.getByRole('button', { name: /^Lunch, 13:00–16:00 · in 3 days/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'What is it called?' }).fill('Family lunch');
  await page.getByRole('button', { name: 'Save date' }).click();
  await expect(page.getByRole('heading', { name: 'Family lunch' })).toBeVisible();

  await page.getByRole('button', { name: 'Delete date' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No dates yet')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: /^Family lunch/ })).toBeVisible();
});

test('a Hebrew birthday is derived from the birth date', async ({ page }) => {
  await openEditor(page, 'Birthday');
  await selectOption(page, /^Whose birthday/, /^Rose/);
  await page.getByRole('textbox', { name: /born\? Day/ }).fill('11');
  await selectOption(page, /born\? Month/, /^March/);
  await page.getByRole('textbox', { name: /born\? Year/ }).fill('1990');

  await selectOption(page, /^Which calendar/, /^Hebrew/);
  await page.getByRole('button', { name: /^Use 14 Adar/ }).click();
  await page.getByRole('button', { name: 'Save date' }).click();

  await expect(page.getByRole('button', { name: /^Rose turns 35.*14 March/ })).toBeVisible();
});

test('public holidays appear in Dates once switched on', async ({ page }) => {
  await page.getByRole('button', { name: /^Public holidays/ }).click();
  await page.getByRole('switch').click();
  await selectOption(page, /^Region/, /^England/);
  await expect(page.getByText('Easter Monday').filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Easter Monday.*21 April/ })).toBeVisible();
});

import type { Page } from '@playwright/test';

import { createCircle, expect, joinCircle, test } from '../support';

type ListedEvent = { id: string; kind: string; relation_id: string | null };

const LONG_TITLE =
  'The annual Featherstonehaugh-Cholmondeley reunion и встреча всех Преображенских у озера';

async function selectOption(page: Page, fieldName: string, optionName: string): Promise<void> {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('dates and their details', async ({ page, t, demo, openApp, capture }) => {
  const events = await demo.user.api.get<ListedEvent[]>(`/circles/${demo.circleId}/dates`);
  await openApp({ ...demo, path: '/dates' });
  await expect(page.getByText(t('dates.list.comingUp'))).toBeVisible();
  await capture('dates');
  await capture('dates-full', { height: 1600 });

  for (const kind of ['birthday', 'anniversary']) {
    await openApp({ ...demo, path: `/date/${events.find((event) => event.kind === kind)?.id}` });
    await expect(page.getByText(t('dates.detail.mute'))).toBeVisible();
    await capture(`date-${kind}`);

    await page.getByRole('button', { name: t('common.edit') }).click();
    await expect(page.getByText(t('dates.preview.title'))).toBeVisible();
    await capture(`date-edit-${kind}`, { height: 1200 });
  }
});

test('the editor for each rule', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/date/new?kind=holiday' });
  await page.getByRole('button', { name: t('dates.editor.presets') }).click();
  const firstPreset = page.getByRole('dialog').getByRole('button', { name: /\d{4}/ }).first();
  await expect(firstPreset).toBeVisible();
  await capture('date-presets');
  await firstPreset.click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: t('dates.editor.when') }).click();
  await capture('date-rule-types');
  await page.getByRole('radio', { name: t('dates.ruleTypes.easter_offset') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('date-new-easter', { height: 1300 });

  await openApp({ ...demo, path: '/date/new' });
  await page.getByRole('button', { name: t('dates.editor.save') }).click();
  await expect(page.getByText(t('dates.editor.titleRequired'))).toBeVisible();
  await capture('date-new-errors');

  await openApp({ ...demo, path: '/date/new?kind=birthday' });
  await expect(page.getByText(t('dates.personDate.newPersonHint'))).toBeVisible();
  await capture('date-new-birthday');
  await selectOption(page, t('dates.personDate.who'), '90');
  await selectOption(page, t('dates.personDate.calendar'), t('dates.ruleTypes.hebrew'));
  await expect(page.getByText(t('dates.personDate.deriveHint'))).toBeVisible();
  await capture('date-new-lunar-birthday', { height: 1100 });
});

test('a long timed event from another time zone', async ({
  page,
  t,
  createUser,
  openApp,
  capture,
}) => {
  const owner = await createUser();
  const contributor = await createUser({ time_zone: 'America/New_York' });
  const circleId = await createCircle(owner, 'Smiths');
  await joinCircle(owner, circleId, contributor);
  const event = await owner.api.post<ListedEvent>(`/circles/${circleId}/dates`, {
    kind: 'event',
    title: LONG_TITLE,
    rule_type: 'nth_weekday',
    rule: { month: 9, weekday: 7, n: -1 },
    start_time: '18:00',
    duration_min: 1200,
    base_year: 1962,
  });

  await openApp({ user: owner, circleId, path: `/date/${event.id}/edit` });
  await expect(page.getByText(t('dates.preview.title'))).toBeVisible();
  await capture('date-edit-event', { height: 1400 });

  await openApp({ user: contributor, circleId, path: `/date/${event.id}` });
  await expect(page.getByText(t('dates.detail.readOnly'))).toBeVisible();
  await capture('date-not-allowed', { height: 1200 });
});

test('no dates, an error and a missing date', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user, 'Smiths');
  await openApp({ user, circleId, path: '/dates' });
  await expect(page.getByText(t('dates.list.emptyTitles.all'))).toBeVisible();
  await capture('dates-empty');

  await openApp({ user, circleId, path: `/date/${circleId}` });
  await expect(page.getByText(t('dates.detail.notFound'))).toBeVisible();
  await capture('date-not-found');

  await page.route('**/occurrences?*', (route) => route.fulfill({ status: 500 }));
  await openApp({ user, circleId, path: '/dates' });
  await expect(page.getByRole('heading', { name: t('ui.errorTitle') })).toBeVisible();
  await capture('dates-error');
});

test('loading screens', async ({ page, demo, openApp, capture }) => {
  await page.route(/\/api\/circles\/.+\/(occurrences|dates|holidays)/, () => undefined);
  const paths = { dates: '/dates', date: `/date/${demo.circleId}`, holidays: '/holidays' };

  for (const [name, path] of Object.entries(paths)) {
    await openApp({ ...demo, path });
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture(`${name}-loading`);
  }
});

test('dates and the editor offline', async ({ page, context, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/dates' });
  await expect(page.getByText(t('dates.list.comingUp'))).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('status').getByText(t('ui.offlineBanner'))).toBeVisible();
  await capture('dates-offline');

  await page.getByRole('button', { name: t('dates.add') }).click();
  await selectOption(page, t('dates.editor.when'), t('dates.ruleTypes.easter_offset'));
  await expect(page.getByText(t('dates.preview.failed'))).toBeVisible();
  await capture('date-new-offline', { height: 1000 });
});

test('holidays of a region, for a contributor', async ({
  page,
  t,
  createUser,
  openApp,
  capture,
}) => {
  const owner = await createUser({ country: 'DE' });
  const contributor = await createUser();
  const circleId = await createCircle(owner, 'Smiths');
  await joinCircle(owner, circleId, contributor);
  await owner.api.patch(`/circles/${circleId}/holidays`, { holidays_on: true, region: 'MV' });

  await openApp({ user: contributor, circleId, path: '/holidays' });
  await expect(page.getByText(t('holidays.errors.holidays_editor_only'))).toBeVisible();
  await capture('holidays-not-allowed');
});

test('holidays', async ({ page, t, demo, createUser, openApp, capture }) => {
  await openApp({ ...demo, path: '/holidays' });
  await expect(page.getByText(t('holidays.show'))).toBeVisible();
  await capture('holidays');

  const user = await createUser({ country: 'TA' });
  await openApp({ user, circleId: await createCircle(user, 'Smiths'), path: '/holidays' });
  await expect(page.getByText(t('holidays.noData'))).toBeVisible();
  await capture('holidays-no-data');
});

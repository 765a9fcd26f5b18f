import { createCircle, expect, joinCircle, test } from '../support';
import { drawPhoto, pickPhotos } from '../support/photos';

type StoryPage = { items: { id: string; title: string; visibility: string }[] };

const TEXTS = {
  en: {
    title: 'The summer at the lake',
    body: 'We left at five, before the heat. Dad had tied the boat to the roof with a washing line.\n\nNobody caught a thing all week, and nobody minded.',
  },
  ru: {
    title: 'Лето на озере',
    body: 'Выехали в пять, пока не жарко. Лодку папа привязал к крыше бельевой верёвкой.\n\nЗа неделю никто ничего не поймал, и никто не расстроился.',
  },
};

test('the Chronicle', async ({ page, t, demo, openApp, capture }) => {
  const { items } = await demo.user.api.get<StoryPage>(`/circles/${demo.circleId}/stories`);
  await openApp({ ...demo, path: '/chronicle' });
  await expect(page.getByText(items[0].title)).toBeVisible();
  await capture('chronicle');
  await capture('chronicle-full', { height: 1700 });

  await page.getByRole('button', { name: t('stories.filters.search') }).click();
  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText(t('stories.noMatches.title'))).toBeVisible();
  await capture('chronicle-no-matches');

  const privateStory = items.find(({ visibility }) => visibility === 'private')!;
  await openApp({ ...demo, path: `/story/${privateStory.id}` });
  await expect(page.getByText(t('stories.page.people'))).toBeVisible();
  await capture('story-private');

  await openApp({ ...demo, path: `/story/${privateStory.id}/edit` });
  await expect(page.getByText(t('stories.form.editTitle'))).toBeVisible();
  await capture('story-edit-full', { height: 1400 });

  await page.getByRole('button', { name: t('stories.form.viewers') }).click();
  await expect(page.getByRole('checkbox', { checked: true }).last()).toBeVisible();
  await capture('story-viewers');
});

test('the first story, with photos', async ({
  page,
  t,
  appLocale,
  createUser,
  openApp,
  capture,
}) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/chronicle' });
  const writeButton = page.getByRole('button', { name: t('stories.empty.action') });
  await expect(writeButton).toBeVisible();
  await capture('chronicle-empty');

  await writeButton.click();
  await page.getByLabel(t('stories.form.title')).fill(TEXTS[appLocale].title);
  await page.getByLabel(t('stories.form.body')).fill(TEXTS[appLocale].body);
  const photos = await Promise.all([20, 200, 330].map((hue) => drawPhoto(page, hue)));
  await pickPhotos(page, t, t('photos.add'), photos);
  await expect(page.getByLabel(t('photos.remove', { number: 3 }))).toBeVisible();
  await capture('story-new');

  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByText(t('stories.draft.leaveTitle'))).toBeVisible();
  await capture('story-leave');

  await page.getByRole('button', { name: t('stories.draft.keep') }).click();
  await page.getByRole('button', { name: t('stories.draft.label') }).click();
  await page.getByRole('button', { name: t('stories.form.save') }).click();
  const cover = page.getByRole('button', { name: t('photos.photo', { number: 1, total: 3 }) });
  await expect(cover.locator('img')).toBeVisible();
  await capture('story-photos');

  await cover.click();
  await expect(page.getByRole('button', { name: t('photos.next') })).toBeVisible();
  await capture('photo-viewer');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(t('stories.byYou'), { exact: true })).toBeVisible();
  await capture('chronicle-photos');
});

test('a long title, seen by a contributor', async ({ page, t, createUser, openApp, capture }) => {
  const owner = await createUser({ display_name: 'Maximiliana Featherstonehaugh-Преображенская' });
  const user = await createUser();
  const circleId = await createCircle(owner);
  await joinCircle(owner, circleId, user);
  const title = 'Llanfairpwllgwyngyllgogerychwyrndrobwll, или как мы опоздали на последний поезд';
  const happened = { precision: 'approx_year', year: 1955 };
  const body = { title, body: title, kind: 'tradition', visibility: 'circle', happened };
  const story = await owner.api.post(`/circles/${circleId}/stories`, body);
  await openApp({ user, circleId, path: '/chronicle' });
  await expect(page.getByText(title).first()).toBeVisible();
  await capture('chronicle-long-title');

  await page.getByText(title).first().click();
  await page.getByRole('button', { name: t('stories.page.menu') }).click();
  await expect(page.getByText(t('stories.page.cannotEdit'))).toBeVisible();
  await capture('story-not-allowed');

  await owner.api.delete(`/circles/${circleId}/stories/${story.id}`);
  await openApp({ user, circleId, path: `/story/${story.id}` });
  await expect(page.getByText(t('stories.page.notFoundTitle'))).toBeVisible();
  await capture('story-not-found');
});

test('a loading and a failed Chronicle', async ({ page, t, demo, openApp, capture }) => {
  const listUrl = /\/api\/circles\/.+\/stories/;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route(listUrl, () => undefined);
  await openApp({ ...demo, path: '/chronicle' });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture('chronicle-loading');

  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await openApp({ ...demo, path: '/chronicle' });
  await expect(page.getByText(t('ui.errorTitle'))).toBeVisible();
  await capture('chronicle-error');
});

test('the Chronicle and a story offline', async ({ page, context, t, demo, openApp, capture }) => {
  const { items } = await demo.user.api.get<StoryPage>(`/circles/${demo.circleId}/stories`);
  await openApp({ ...demo, path: '/chronicle' });
  const card = page.getByRole('button', { name: items[0].title });
  await expect(card.locator('img').first()).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('ui.offlineBanner')).filter({ visible: true })).toBeVisible();
  await capture('chronicle-offline');

  await card.click();
  await expect(page.getByText(t('stories.page.people'))).toBeVisible();
  await capture('story-offline');
});

import { readFile } from 'node:fs/promises';

import { createCircle, expect, joinCircle, test } from '../support';
import { drawPhoto, pickPhotos } from '../support/photos';

const STORY = { title: 'Apple pie', body: 'Every Sunday.', kind: 'memory', visibility: 'circle' };

test('acceptance check 8: a private story is in the Chronicle of its viewer only', async ({
  page,
  createUser,
  openApp,
}) => {
  const owner = await createUser({ display_name: 'Yvonne' });
  const viewer = await createUser({ display_name: 'Xenia' });
  const author = await createUser();
  const circleId = await createCircle(owner);
  await joinCircle(owner, circleId, viewer);
  await joinCircle(owner, circleId, author);
  await owner.api.post(`/circles/${circleId}/stories`, STORY);

  await openApp({ user: author, circleId, path: '/chronicle' });
  await page.getByRole('button', { name: 'Write a story' }).click();
  await page.getByLabel('What is it called?').fill('The missed train');
  await page.getByRole('radio', { name: /^Private/ }).click();
  await page.getByRole('button', { name: 'Who else can read it?' }).click();
  await page.getByRole('checkbox', { name: 'Xenia' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save story' }).click();
  await expect(page.getByText('Only you and Xenia can read this story.')).toBeVisible();

  await openApp({ user: viewer, circleId, path: '/chronicle' });
  await expect(page.getByRole('button', { name: /^The missed train/ })).toBeVisible();

  await openApp({ user: owner, circleId, path: '/chronicle' });
  await expect(page.getByRole('button', { name: /^Apple pie/ })).toBeVisible();
  await expect(page.getByText('The missed train')).toHaveCount(0);
});

test('acceptance check 10: offline, People shows from the cache and a story form is kept', async ({
  page,
  context,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await user.api.post(`/circles/${circleId}/people`, { first_name: 'Rose', last_name: 'Smith' });
  await openApp({ user, circleId, path: '/people' });
  await expect(page.getByText('Rose Smith')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Rose');

  // The preview needs a connection to load its own files, so only the API is cut for the restart.
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(page.getByText('Rose Smith')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Chronicle' }).click();
  await page.getByRole('button', { name: 'Write a story' }).click();
  await page.getByLabel('What is it called?').fill('On the plane');
  await page.getByLabel('What happened?').fill('Above the clouds.');
  await page.getByRole('button', { name: 'Save story' }).click();

  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(page.getByLabel('What is it called?')).toHaveValue('On the plane');
  await expect(page.getByLabel('What happened?')).toHaveValue('Above the clouds.');
});

test('a draft survives a restart and is saved once', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/story/new' });
  await page.getByLabel('What is it called?').fill('Unfinished');
  await page.getByLabel('What happened?').fill('It began like this.');

  await page.goto('/chronicle');
  await page.getByRole('button', { name: /^Unfinished.*Draft/ }).click();
  await expect(page.getByLabel('What happened?')).toHaveValue('It began like this.');
  await page.getByRole('button', { name: 'Save story' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Unfinished.*By you/ })).toHaveCount(1);
  await expect(page.getByText(/^Draft/)).toHaveCount(0);
});

test('a removed viewer loses the cached story on opening it', async ({
  page,
  createUser,
  openApp,
}) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const circleId = await createCircle(author);
  await joinCircle(author, circleId, viewer);
  const privateStory = { ...STORY, visibility: 'private', viewer_ids: [viewer.id] };
  const story = await author.api.post(`/circles/${circleId}/stories`, privateStory);
  const readStorage = (): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));
  await openApp({ user: viewer, circleId, path: '/chronicle' });
  await expect.poll(readStorage).toContain('Every Sunday.');

  await author.api.patch(`/circles/${circleId}/stories/${story.id}`, { viewer_ids: [] });
  await page.getByRole('button', { name: /^Apple pie/ }).click();

  await expect(page.getByText('This story is not here')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Every Sunday.');
});

test('scrolling loads earlier stories', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  for (let number = 1; number <= 25; number += 1) {
    await user.api.post(`/circles/${circleId}/stories`, { ...STORY, title: `Story ${number}` });
  }
  await openApp({ user, circleId, path: '/chronicle' });
  await page.getByText('Story 25', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByText('Story 1', { exact: true }).isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
});

test('photos are uploaded with a story and open full screen', async ({
  page,
  t,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/story/new' });
  await page.getByLabel('What is it called?').fill('The lake');
  await pickPhotos(page, t, 'Add photos', [await drawPhoto(page, 20), await drawPhoto(page, 200)]);
  await page.getByRole('button', { name: 'Save story' }).click();

  const cover = page.getByRole('button', { name: 'Photo 1 of 2' });
  await expect(cover.locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await cover.click();
  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
});

test('a file that is not an image is refused and the form is kept', async ({
  page,
  t,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await openApp({ user, circleId: await createCircle(user), path: '/story/new' });
  await page.getByLabel('What is it called?').fill('The lake');
  const file = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };
  await pickPhotos(page, t, 'Add photos', [file]);

  await page.getByRole('button', { name: 'Save story' }).click();

  await expect(page.getByText(/This file is not a photo/)).toBeVisible();
  await expect(page.getByLabel('What is it called?')).toHaveValue('The lake');
});

test('a portrait shows in the People list', async ({ page, t, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await user.api.post(`/circles/${circleId}/people`, { first_name: 'Rose' });
  await openApp({ user, circleId, path: '/people' });
  const row = page.getByRole('button', { name: /^Rose/ });
  await row.click();

  await pickPhotos(page, t, 'Add a portrait', [await drawPhoto(page, 20)]);
  await expect(page.getByText('Portrait saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test("a person's stories lead to the filtered Chronicle", async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  const rose = await user.api.post(`/circles/${circleId}/people`, { first_name: 'Rose' });
  await user.api.post(`/circles/${circleId}/stories`, { ...STORY, person_ids: [rose.id] });
  await user.api.post(`/circles/${circleId}/stories`, { ...STORY, title: 'Untagged' });
  await openApp({ user, circleId, path: '/people' });
  await page.getByRole('button', { name: /^Rose/ }).click();

  await page.getByRole('button', { name: 'All 1' }).click();
  await expect(page.getByText('1 story', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Stop filtering by Rose' }).click();

  await expect(page.getByRole('button', { name: /^Untagged/ })).toBeVisible();
});

test("the author's unsaved edit outlives the story's deletion", async ({
  page,
  createUser,
  openApp,
}) => {
  const [owner, author] = [await createUser(), await createUser()];
  const circleId = await createCircle(owner);
  await joinCircle(owner, circleId, author);
  const story = await author.api.post(`/circles/${circleId}/stories`, STORY);
  await openApp({ user: author, circleId, path: `/story/${story.id}/edit` });
  await page.getByLabel('What happened?').fill('An hour of typing.');
  await owner.api.delete(`/circles/${circleId}/stories/${story.id}`);
  await page.reload();
  await expect(page.getByText('This story is not here')).toBeVisible();

  await page.goto('/chronicle');
  await page.getByRole('button', { name: /^Apple pie.*Draft/ }).click();
  await page.getByRole('button', { name: 'Save story' }).click();

  await expect(page.getByText('Story saved')).toBeVisible();
  expect(await author.api.get(`/circles/${circleId}/stories`)).toMatchObject({
    items: [{ body: 'An hour of typing.' }],
  });
});

test("a private story's photo is in its author's ZIP export", async ({
  page,
  t,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/story/new' });
  await page.getByLabel('What is it called?').fill('The lake');
  await pickPhotos(page, t, 'Add photos', [await drawPhoto(page, 20)]);
  await page.getByRole('radio', { name: /^Private/ }).click();
  await page.getByRole('button', { name: 'Save story' }).click();
  await expect(page.getByText('Story saved')).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Export my data/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Everything, with photos/ }).click();

  // A ZIP file stores its entries' names uncompressed.
  const archive = await readFile(await (await download).path(), 'latin1');
  expect(archive).toMatch(/photos\/[\da-f-]{36}\.jpg/);
});

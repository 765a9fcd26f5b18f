import type { NewsletterSummary } from '@/services/api';

import { createCircle, expect, test } from '../support';

const LONG_NAME = 'Wilhelmina-Апполинария Featherstonehaugh-Преображенская';

test('Ask in time', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/ask-in-time' });
  await expect(
    page.getByRole('button', { name: t('questions.turnIntoStory') }).first(),
  ).toBeVisible();
  await capture('ask-in-time');

  await page
    .getByRole('button', { name: t('questions.turnIntoStory') })
    .first()
    .click();
  await expect(page.getByLabel(t('stories.form.answer'))).toBeVisible();
  await capture('ask-in-time-answer');

  await openApp({ ...demo, path: '/chronicle' });
  await expect(
    page.getByRole('button', { name: t('questions.moreQuestions'), exact: true }),
  ).toBeVisible();
  await capture('ask-in-time-card');
});

test('Ask in time, empty and with a long name', async ({
  page,
  t,
  createUser,
  openApp,
  capture,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/ask-in-time' });
  await expect(page.getByText(t('questions.noElders.title'))).toBeVisible();
  await capture('ask-in-time-empty');

  await user.api.post(`/circles/${circleId}/people`, {
    first_name: LONG_NAME,
    birth: { precision: 'year', year: new Date().getFullYear() - 80 },
  });
  await openApp({ user, circleId, path: '/ask-in-time' });
  await page
    .getByRole('button', { name: t('common.skip') })
    .first()
    .click();
  await expect(page.getByText(t('questions.skipped'))).toBeVisible();
  await capture('ask-in-time-long-name');
});

test('the newsletter archive and an issue', async ({ page, t, demo, openApp, capture }) => {
  await openApp({ ...demo, path: '/newsletters' });
  await expect(page.getByText(t('newsletters.pastIssues'))).toBeVisible();
  await capture('newsletters');

  await page.getByText(t('newsletters.readIssue')).click();
  const questions = page.getByRole('group');
  await expect(questions).toHaveCount(3);
  await capture('newsletter', { height: 2100 });

  for (const question of await questions.all()) {
    await question.getByRole('button').first().click();
  }
  await expect(page.getByRole('button', { name: t('newsletters.quiz.rightOption') })).toHaveCount(
    3,
  );
  await capture('newsletter-quiz-answered', { height: 2400 });
});

test('the newsletter without an issue', async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await openApp({ user, circleId, path: '/newsletters' });
  await expect(page.getByText(t('newsletters.empty.message'))).toBeVisible();
  await capture('newsletters-empty');

  await openApp({ user, circleId, path: `/newsletter/${circleId}` });
  await expect(page.getByText(t('newsletters.notFound.title'))).toBeVisible();
  await capture('newsletter-not-found');
});

test('the newsletter e-mail', async ({ page, server, demo, capture }) => {
  const [issue] = await demo.user.api.get<NewsletterSummary[]>(
    `/circles/${demo.circleId}/newsletters`,
  );
  await server.setClock(`${issue.month}-02T12:00:00Z`);
  await server.runJob('send-newsletters');

  const emails = await server.readInbox(demo.user.email);
  const [email] = emails.filter(({ html }) => html.includes(issue.id));
  await page.setContent(email.html);
  await capture('newsletter-email', { height: 2600 });
});

const SCREENS = [
  { name: 'ask-in-time', url: /\/api\/circles\/.+\/elders/, text: 'questions.turnIntoStory' },
  { name: 'newsletters', url: /\/api\/circles\/.+\/newsletters/, text: 'newsletters.readIssue' },
] as const;

for (const { name, url, text } of SCREENS) {
  test(`${name} offline, loading and failed`, async ({
    page,
    context,
    t,
    demo,
    openApp,
    capture,
  }) => {
    await openApp({ ...demo, path: `/${name}` });
    await expect(page.getByText(t(text)).filter({ visible: true }).first()).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText(t('ui.offlineBanner')).filter({ visible: true })).toBeVisible();
    await capture(`${name}-offline`);
    await context.setOffline(false);

    await page.route(url, () => undefined);
    await openApp({ ...demo, path: `/${name}` });
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture(`${name}-loading`);

    await page.route(url, (route) => route.fulfill({ status: 500 }));
    await openApp({ ...demo, path: `/${name}` });
    await expect(page.getByText(t('ui.errorTitle'))).toBeVisible();
    await capture(`${name}-error`);
  });
}

import { createCircle, expect, test } from '../support';

const NAMES = {
  en: { circle: 'The Smiths', person: 'Rose', couple: 'Helen & David', event: 'Winter picnic' },
  ru: { circle: 'Орловы', person: 'Вера', couple: 'Татьяна и Сергей', event: 'Зимний пикник' },
};

test('reminder channels', async ({ page, request, server, t, createUser, openApp, capture }) => {
  const user = await createUser();
  await page.addInitScript(() => (window.open = () => null));
  await openApp({ user, circleId: await createCircle(user), path: '/settings' });
  const phoneSwitch = page.getByRole('switch', { name: t('reminders.phone.title') });
  await expect(phoneSwitch).toBeVisible();
  await capture('reminder-channels', { height: 844 });

  const linkResponse = page.waitForResponse('**/me/telegram-link');
  await page.getByRole('button', { name: t('reminders.telegram.connectLabel') }).click();
  await page.evaluate(() => (window.fakePushGateway.promptAnswer = 'denied'));
  await phoneSwitch.click();
  await expect(page.getByText(t('reminders.phone.blockedMessage'))).toBeVisible();
  await capture('reminder-channels-pending', { height: 844 });

  const token = new URL((await (await linkResponse).json()).url).searchParams.get('start');
  await request.post(`${server.telegramUrl}/user-messages`, {
    form: { chat_id: 1001, text: `/start ${token}` },
  });
  await page.getByRole('switch', { name: 'Telegram' }).click();
  await expect(page.getByText(t('reminders.telegram.disconnectTitle'))).toBeVisible();
  await capture('reminder-telegram-disconnect');
});

test('a link to a circle of others', async ({ page, t, createUser, openApp, capture }) => {
  await openApp({ user: await createUser(), path: '/open?circleId=unknown&path=/dates' });
  await expect(page.getByText(t('reminders.circleNotFound.title'))).toBeVisible();
  await capture('open-link-not-found');
});

test('a link while signed out', async ({ page, t, capture }) => {
  await page.goto('/open?circleId=unknown&path=/dates');
  await expect(page.getByText(t('reminders.signedOut.title'))).toBeVisible();
  await capture('open-link-signed-out');
});

test('the reminder e-mail', async ({ page, server, appLocale, createUser, capture }) => {
  const names = NAMES[appLocale];
  await server.setClock('2027-01-11T12:00:00Z');
  const user = await createUser();
  const circlePath = `/circles/${await createCircle(user, names.circle)}`;
  const birth = { precision: 'day', year: 1937, month: 1, day: 11 };
  await user.api.post(`${circlePath}/people`, { first_name: names.person, birth });
  for (const fields of [
    { kind: 'anniversary', title: names.couple, base_year: 1987 },
    { kind: 'event', title: names.event, start_time: '13:00', duration_min: 180 },
  ]) {
    const rule = { rule_type: 'fixed', rule: { month: 1, day: 14 } };
    await user.api.post(`${circlePath}/dates`, { ...rule, ...fields });
  }
  await server.runJob('send-reminders');
  const [email] = await server.readInbox(user.email);

  await page.setContent(email.html);
  await capture('email-reminder', { height: 844 });

  await page.goto(`${server.url}${email.text.match(/\/unsubscribe\/\S+/)?.[0]}`);
  await capture('page-unsubscribe');
});

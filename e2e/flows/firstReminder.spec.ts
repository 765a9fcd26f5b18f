import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { completeProfileSetup, createEmailAddress, expect, signInWithCode, test } from '../support';

dayjs.extend(utc);
dayjs.extend(timezone);

// `rowan serve` runs on the real clock and reminds from 09:00. It is always daytime in one of these.
const timezoneId = [
  'Pacific/Honolulu',
  'America/Sao_Paulo',
  'Asia/Dubai',
  'Australia/Brisbane',
].find((zone) => {
  const hour = dayjs().tz(zone).hour();
  return hour >= 10 && hour < 18;
});

test.use({ serverEntry: 'production', timezoneId });

test('a new user adds a birthday and gets exactly one reminder from the production server', async ({
  page,
  server,
}) => {
  const email = createEmailAddress();
  const birthday = dayjs().tz(timezoneId).add(3, 'day');
  await page.goto('/');
  await signInWithCode(page, server, email);
  await completeProfileSetup(page, 'Anna Smith');
  await page.getByRole('button', { name: 'Create circle' }).click();
  await page.getByRole('textbox', { name: 'What is it called?' }).fill('Smiths');
  await page.getByRole('button', { name: 'Create circle' }).click();

  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByRole('textbox', { name: 'First name' }).fill('Rose');
  await page.getByRole('textbox', { name: 'When were they born? Day' }).fill(birthday.format('D'));
  await page.getByRole('button', { name: 'When were they born? Month' }).click();
  await page.getByRole('radio', { name: birthday.format('MMMM') }).click();
  await page.getByRole('button', { name: 'Save person' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /Rose.*in 3 days|in 3 days.*Rose/i }).first(),
  ).toBeVisible();

  await server.runCommand('send-reminders');
  await server.runCommand('send-reminders');

  const inbox = await server.readInbox(email);
  const reminders = inbox.filter(({ subject }) => subject.includes('Rose'));
  expect(reminders).toHaveLength(1);
  expect(reminders[0].subject).toMatch(/in 3 days/i);
});

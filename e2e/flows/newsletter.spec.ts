import { createCircle, expect, test, type TestUser } from '../support';

async function createPerson(
  user: TestUser,
  circleId: string,
  firstName: string,
  year: number,
): Promise<void> {
  await user.api.post(`/circles/${circleId}/people`, {
    first_name: firstName,
    birth: { precision: 'day', year, month: 2, day: 11 },
  });
}

test.beforeEach(({ server }) => server.setClock('2027-01-11T12:00:00Z'));

test('a question becomes a story and does not return', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await createPerson(user, circleId, 'Rose', 1937);
  const [elder] = await user.api.get<{ next_question: { text: string } }[]>(
    `/circles/${circleId}/elders`,
  );
  const question = elder.next_question.text;
  await openApp({ user, circleId, path: '/ask-in-time' });

  await page.getByRole('button', { name: 'Turn into story' }).first().click();
  await expect(page.getByRole('textbox', { name: 'What is it called?' })).toHaveValue(question);
  await page.getByRole('textbox', { name: 'What is the answer?' }).fill('She remembers it well.');
  await page.getByRole('button', { name: 'Save story' }).click();
  await expect(page.getByText('Story saved')).toBeVisible();
  await page.goto('/ask-in-time');

  await expect(page.getByText('1 answer saved')).toBeVisible();
  // Home stays mounted below this screen, and lists the story under the same title.
  await expect(page.getByText(question).filter({ visible: true })).toHaveCount(0);
});

test('a skipped question returns with Undo', async ({ page, createUser, openApp }) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await createPerson(user, circleId, 'Rose', 1937);
  await openApp({ user, circleId, path: '/ask-in-time' });
  // Home stays mounted below this screen, with the same question on its card.
  const question = await page.getByText(/\?$/).filter({ visible: true }).first().innerText();

  await page.getByRole('button', { name: 'Skip', exact: true }).first().click();
  await expect(page.getByText(question)).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText(question).filter({ visible: true })).toHaveCount(1);
});

test('a mailed issue is in the archive, and its quiz keeps the answer', async ({
  page,
  server,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const circleId = await createCircle(user);
  await createPerson(user, circleId, 'Rose', 1937);
  await createPerson(user, circleId, 'David', 1960);
  await createPerson(user, circleId, 'Anna', 1990);
  await server.setClock('2027-02-01T09:00:00Z');
  await server.runJob('send-newsletters');
  await server.runJob('send-newsletters');
  expect(await server.readInbox(user.email)).toMatchObject([
    { subject: 'Smiths: your February newsletter' },
  ]);
  await openApp({ user, circleId, path: '/newsletters' });

  await page.getByRole('button', { name: /^February 2027/ }).click();
  await expect(page.getByRole('button', { name: '11 February, Rose turns 90' })).toBeVisible();
  await page.getByRole('button', { name: 'Anna', exact: true }).click();
  await expect(page.getByText('0 out of 1')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Anna, your answer, wrong' })).toBeDisabled();
});

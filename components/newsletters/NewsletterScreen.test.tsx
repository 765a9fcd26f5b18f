import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiFailure, offlineFailure, renderScreen, type FakeRoutes } from '@/test-support';

import { NewsletterScreen } from './NewsletterScreen';

const ISSUE_ROUTE = 'GET /circles/:circleId/newsletters/:newsletterId';
const ANSWER_ROUTE = 'POST /circles/:circleId/newsletters/:newsletterId/quiz-answers';

const question = {
  index: 2,
  question: 'Which of them was born first?',
  options: ['David Smith', 'Rose Smith'],
  result: null,
};
const issue = {
  id: 'issue-1',
  month: '2027-01',
  birthdays: [{ person_id: 'rose', date: '2027-01-11', label: 'Rose turns 90', detail: 'Monday' }],
  birthday_count: 1,
  stories: [{ id: 'pie', title: 'Apple pie', excerpt: 'Every Sunday.', author_name: null }],
  story_count: 1,
  quiz: [question],
};

function renderIssue(routes: FakeRoutes = {}) {
  return renderScreen(<NewsletterScreen newsletterId="issue-1" />, {
    api: { [ISSUE_ROUTE]: issue, ...routes },
  });
}

async function chooseOption(name: string, result: object) {
  const rendered = renderIssue({ [ANSWER_ROUTE]: result });
  const option = await screen.findByRole('button', { name });
  rendered.api.setRoutes({ [ISSUE_ROUTE]: { ...issue, quiz: [{ ...question, result }] } });
  fireEvent.press(option);
  return rendered;
}

it('opens a story of the issue', async () => {
  const { getUrl } = renderIssue();

  fireEvent.press(await screen.findByText('Apple pie'));

  await waitFor(() => expect(getUrl()).toBe('/story/pie'));
});

it('says how many birthdays are not listed', async () => {
  renderIssue({ [ISSUE_ROUTE]: { ...issue, birthday_count: 41 } });

  expect(await screen.findByRole('button', { name: 'And 40 more' })).toBeOnTheScreen();
});

it('sends an answer with the index that the server gave the question', async () => {
  const { api } = await chooseOption('Rose Smith', { option_index: 1, answer_index: 1 });

  expect(await screen.findByText('1 out of 1')).toBeOnTheScreen();
  expect(api.getRequests(ANSWER_ROUTE)[0].body).toEqual({ question_index: 2, option_index: 1 });
});

it('reveals the right option after a wrong answer', async () => {
  await chooseOption('David Smith', { option_index: 0, answer_index: 1 });

  expect(await screen.findByText('Not quite. The answer is Rose Smith.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rose Smith, right answer' })).toBeDisabled();
});

it('keeps the question open when answering fails offline', async () => {
  renderIssue({ [ANSWER_ROUTE]: offlineFailure });

  fireEvent.press(await screen.findByRole('button', { name: 'Rose Smith' }));

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Rose Smith' })).toBeEnabled());
});

it('removes a question that the server has withdrawn', async () => {
  const { api } = renderIssue({ [ANSWER_ROUTE]: createApiFailure(409, 'quiz_question_withdrawn') });
  const option = await screen.findByRole('button', { name: 'Rose Smith' });
  api.setRoutes({ [ISSUE_ROUTE]: { ...issue, quiz: [] } });

  fireEvent.press(option);

  expect(await screen.findByText(/out of date/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(question.question)).toBeNull());
});

it('explains an issue whose contents are gone', async () => {
  const emptyLists = { birthdays: [], birthday_count: 0, stories: [], story_count: 0, quiz: [] };
  renderIssue({ [ISSUE_ROUTE]: { ...issue, ...emptyLists } });

  expect(await screen.findByText('Nothing is left in this issue')).toBeOnTheScreen();
});

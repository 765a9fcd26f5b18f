import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { offlineFailure, renderScreen, type FakeRequest, type FakeRoutes } from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';

import { AskInTimeCard } from './AskInTimeCard';
import { AskInTimeScreen } from './AskInTimeScreen';

const ELDERS_ROUTE = 'GET /circles/:circleId/elders';
const SKIP_ROUTE = 'PUT /circles/:circleId/people/:personId/skipped-questions/:questionId';
const RESTORE_ROUTE = 'DELETE /circles/:circleId/people/:personId/skipped-questions';

const kitchen = { id: 'kitchen_smell', topic: 'childhood', text: 'What did the kitchen smell of?' };
const wage = { id: 'first_wage', topic: 'work', text: 'What did you buy first?' };
const rose = { person_id: 'rose', closed_count: 1, next_question: kitchen };
const edith = { person_id: 'edith', closed_count: 0, next_question: wage };

function renderQuestions(element: ReactElement, routes: FakeRoutes = {}) {
  return renderScreen(element, {
    api: {
      'GET /circles/:circleId/people': [
        createTestPerson({ id: 'rose', first_name: 'Rose', kinship_label: 'grandma' }),
        createTestPerson({ id: 'edith', first_name: 'Edith', is_me: true }),
      ],
      [ELDERS_ROUTE]: [rose, edith],
      'GET /circles/:circleId/people/:personId/questions': ({ params }: FakeRequest) => ({
        open_questions: params.personId === 'rose' ? [kitchen, wage] : [],
        answered_count: 0,
        skipped_count: params.personId === 'rose' ? 0 : 72,
      }),
      [SKIP_ROUTE]: {},
      [RESTORE_ROUTE]: {},
      ...routes,
    },
  });
}

describe('AskInTimeCard', () => {
  it('asks the person with the fewest closed questions', async () => {
    renderQuestions(<AskInTimeCard />);

    expect(await screen.findByText(wage.text)).toBeOnTheScreen();
    expect(screen.getByText('A question for you')).toBeOnTheScreen();
  });

  it("prefers the user's own question in a tie", async () => {
    renderQuestions(<AskInTimeCard />, { [ELDERS_ROUTE]: [{ ...rose, closed_count: 0 }, edith] });

    expect(await screen.findByText('A question for you')).toBeOnTheScreen();
  });

  it('opens the story editor with the person and the question', async () => {
    const { getUrl } = renderQuestions(<AskInTimeCard />);

    fireEvent.press(await screen.findByRole('button', { name: 'Turn into story' }));

    await waitFor(() =>
      expect(getUrl()).toMatch(/^\/story\/new\?personId=edith&questionId=first_wage&title=What/),
    );
  });

  it('shares the question', async () => {
    const { deviceServices } = renderQuestions(<AskInTimeCard />);

    fireEvent.press(await screen.findByRole('button', { name: 'Send this question' }));

    expect(deviceServices.sharing.shareText).toHaveBeenCalledWith(
      'I would love to hear your story: What did you buy first?',
    );
  });

  it('shows the next question after a skip', async () => {
    const { api } = renderQuestions(<AskInTimeCard />);
    const skipButton = await screen.findByRole('button', { name: 'Skip' });
    api.setRoutes({ [ELDERS_ROUTE]: [rose, { ...edith, closed_count: 2 }] });

    fireEvent.press(skipButton);

    expect(await screen.findByText(kitchen.text)).toBeOnTheScreen();
  });

  it('restores the skipped question with Undo', async () => {
    const { api } = renderQuestions(<AskInTimeCard />);
    fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    await waitFor(() =>
      expect(api.getRequests(RESTORE_ROUTE)).toMatchObject([
        { query: { question_id: 'first_wage' } },
      ]),
    );
  });

  it('keeps the question when skipping fails offline', async () => {
    renderQuestions(<AskInTimeCard />, { [SKIP_ROUTE]: offlineFailure });

    fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    expect(screen.getByText(wage.text)).toBeOnTheScreen();
  });
});

describe('AskInTimeScreen', () => {
  it('filters the questions by topic', async () => {
    renderQuestions(<AskInTimeScreen />);

    fireEvent.press(await screen.findByRole('radio', { name: 'Work' }));

    expect(await screen.findByText(wage.text)).toBeOnTheScreen();
    expect(screen.queryByText(kitchen.text)).toBeNull();
  });

  it('offers the skipped questions of a person who has none left', async () => {
    renderQuestions(<AskInTimeScreen />);

    fireEvent.press(await screen.findByRole('radio', { name: /^Edith/ }));

    expect(await screen.findByText('Bring back 72 skipped questions')).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const { api } = renderQuestions(<AskInTimeScreen />, { [ELDERS_ROUTE]: offlineFailure });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.setRoutes({ [ELDERS_ROUTE]: [rose] });

    fireEvent.press(retryButton);

    expect(await screen.findByText(kitchen.text)).toBeOnTheScreen();
  });

  it('offers to add a person when nobody is 70', async () => {
    const { getUrl } = renderQuestions(<AskInTimeScreen />, { [ELDERS_ROUTE]: [] });

    fireEvent.press(await screen.findByRole('button', { name: 'Add a person' }));

    await waitFor(() => expect(getUrl()).toBe('/person/new'));
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveStoryDraft, useStoryDraftsStore } from '@/lib/stores/storyDrafts';
import { createApiFailure, renderScreen, type FakeRequest, type FakeRoutes } from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';
import { createStoryPage, createTestStory } from '@/test-support/createTestStory';
import { toStoryFormValues } from '@/utils/storyForm';

import { ChronicleScreen } from './ChronicleScreen';

const LIST = 'GET /circles/:circleId/stories';

beforeEach(() => useStoryDraftsStore.setState({ drafts: {} }));

/** Titles the one story after the request's query, so that a test sees which request it shows. */
function echoQuery({ query }: FakeRequest) {
  return createStoryPage([createTestStory({ title: `Query ${new URLSearchParams(query)}` })]);
}

function renderChronicle(handler: FakeRoutes[string], personId?: string) {
  return renderScreen(<ChronicleScreen personId={personId} />, {
    api: { 'GET /circles/:circleId/people': [createTestPerson()], [LIST]: handler },
  });
}

it('offers to write the first memory', async () => {
  const { getUrl } = renderChronicle(createStoryPage([]));

  fireEvent.press(await screen.findByRole('button', { name: 'Write the first memory' }));

  expect(getUrl()).toBe('/story/new');
});

it('describes a private tradition on its card', async () => {
  const happened = { precision: 'approx_year', year: 1962, month: null, day: null } as const;
  renderChronicle(
    createStoryPage([createTestStory({ kind: 'tradition', visibility: 'private', happened })]),
  );

  expect(await screen.findByText('Tradition · since around 1962')).toBeOnTheScreen();
  expect(screen.getByText('Private')).toBeOnTheScreen();
});

it('filters by kind', async () => {
  renderChronicle(echoQuery);

  fireEvent.press(await screen.findByRole('radio', { name: 'Traditions' }));

  expect(await screen.findByText('Query kind=tradition')).toBeOnTheScreen();
});

it('filters by the person in the route', async () => {
  renderChronicle(echoQuery, 'rose');

  expect(await screen.findByText('Query person_id=rose')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop filtering by Rose' })).toBeOnTheScreen();
});

it('searches once after typing stops', async () => {
  const { api } = renderChronicle(echoQuery);
  fireEvent.press(await screen.findByRole('button', { name: 'Search stories' }));

  fireEvent.changeText(screen.getByPlaceholderText('Search stories'), 'p');
  fireEvent.changeText(screen.getByPlaceholderText('Search stories'), 'pie ');

  expect(await screen.findByText('Query search=pie')).toBeOnTheScreen();
  expect(api.getRequests(LIST).flatMap(({ query }) => query.search ?? [])).toEqual(['pie']);
});

it('retries after a failure', async () => {
  const { api } = renderChronicle(createApiFailure(500, 'internal_error'));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setRoutes({ [LIST]: createStoryPage([createTestStory()]) });

  fireEvent.press(retryButton);

  expect(await screen.findByText('The Sunday apple pie')).toBeOnTheScreen();
});

it('reopens a draft with its question', async () => {
  const target = { circleId: 'circle-1', personId: 'rose', questionId: 'kitchen' };
  saveStoryDraft({
    target,
    recordId: 'draft',
    isAuthor: true,
    values: toStoryFormValues({ title: 'Smells' }),
  });
  const { getUrl } = renderChronicle(createStoryPage([]));

  fireEvent.press(await screen.findByRole('button', { name: /^Smells/ }));

  await waitFor(() => expect(getUrl()).toBe('/story/new?personId=rose&questionId=kitchen'));
});

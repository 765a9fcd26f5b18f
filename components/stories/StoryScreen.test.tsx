import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getNewslettersKey } from '@/lib/queries/newsletters';
import { persister } from '@/lib/queries/persister';
import { queryClient } from '@/lib/queries/queryClient';
import { findStoryInFeeds, getStoryFeedsKey } from '@/lib/queries/storyCache';
import { createApiFailure, offlineFailure, renderScreen, type FakeRoutes } from '@/test-support';
import { createStoryPage, createTestStory } from '@/test-support/createTestStory';

import { StoryScreen } from './StoryScreen';

const READ = 'GET /circles/:circleId/stories/:storyId';
const RESTORE = 'POST /circles/:circleId/stories/:storyId/restore';

function renderStory(api: FakeRoutes) {
  return renderScreen(<StoryScreen storyId="pie" />, { api });
}

async function cacheFeed() {
  const queryKey = [...getStoryFeedsKey('circle-1'), {}];
  const story = createTestStory({ body: 'First paragraph.\n\nLast paragraph.' });
  queryClient.setQueryData(queryKey, { pages: [createStoryPage([story])], pageParams: [null] });
  await persister.persistQueryByKey(queryKey, queryClient);
}

it('shows a story from the cached feed in full while offline', async () => {
  await cacheFeed();

  const { api } = renderStory({ [READ]: offlineFailure });

  await waitFor(() => expect(api.getRequests(READ)).toHaveLength(1));
  expect(screen.getByText('Last paragraph.')).toBeOnTheScreen();
});

it('evicts a story that answers 404 from memory and storage', async () => {
  await cacheFeed();

  renderStory({ [READ]: createApiFailure(404, 'not_found') });

  expect(await screen.findByText('This story is not here')).toBeOnTheScreen();
  expect(findStoryInFeeds('circle-1', 'pie')).toBeUndefined();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('paragraph');
});

it('evicts the cached newsletters when a story answers 404', async () => {
  const queryKey = getNewslettersKey('circle-1');
  queryClient.setQueryData(queryKey, [{ latest_story_title: 'The Sunday apple pie' }]);
  await persister.persistQueryByKey(queryKey, queryClient);

  renderStory({ [READ]: createApiFailure(404, 'not_found') });

  await screen.findByText('This story is not here');
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('apple pie');
});

it('credits the story of a deleted account to a former member', async () => {
  renderStory({ [READ]: createTestStory({ is_mine: false, author_id: null, author_name: null }) });

  expect(await screen.findByText(/^Former member/)).toBeOnTheScreen();
});

it('names the other readers of a private story', async () => {
  renderStory({
    [READ]: createTestStory({ visibility: 'private', viewer_ids: ['tom'] }),
    'GET /circles/:circleId/members': [{ user_id: 'tom', display_name: 'Tom' }],
  });

  expect(await screen.findByText('Only you and Tom can read this story.')).toBeOnTheScreen();
});

it('explains why a viewer cannot change a private story', async () => {
  renderStory({ [READ]: createTestStory({ visibility: 'private', can_edit: false }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Story options' }));

  expect(await screen.findByText('Only its author can change a private story.')).toBeOnTheScreen();
});

it('restores a deleted story with Undo', async () => {
  const { api } = renderStory({
    [READ]: createTestStory(),
    'DELETE /circles/:circleId/stories/:storyId': null,
    [RESTORE]: createTestStory(),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Story options' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Delete story/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Story restored')).toBeOnTheScreen();
  expect(api.getRequests(RESTORE)).toHaveLength(1);
});

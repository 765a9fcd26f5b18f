import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { clearSession } from '@/lib/session/sessionStore';
import { saveStoryDraft, useStoryDraftsStore } from '@/lib/stores/storyDrafts';
import {
  createApiFailure,
  offlineFailure,
  renderScreen,
  timeoutFailure,
  type FakeRequest,
  type FakeRoutes,
} from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';
import { createTestStory } from '@/test-support/createTestStory';
import { toStoryFormValues } from '@/utils/storyForm';

import { EditStoryScreen } from './EditStoryScreen';
import { NewStoryScreen } from './NewStoryScreen';

const CREATE = 'POST /circles/:circleId/stories';
const READ = 'GET /circles/:circleId/stories/:storyId';
const UPDATE = 'PATCH /circles/:circleId/stories/:storyId';
const UPLOAD = 'POST /circles/:circleId/photos';
const DRAFTS_KEY = 'rowan.storyDrafts';

beforeEach(() => useStoryDraftsStore.setState({ drafts: {} }));

async function renderEditor(element: ReactElement = <NewStoryScreen />, api: FakeRoutes = {}) {
  const view = renderScreen(element, {
    api: {
      'GET /circles/:circleId/people': [createTestPerson()],
      'GET /circles/:circleId/members': [
        { user_id: 'user-1', display_name: 'Anna Smith' },
        { user_id: 'tom', display_name: 'Tom Smith' },
      ],
      [CREATE]: createTestStory(),
      [READ]: createTestStory(),
      [UPDATE]: createTestStory({ version: 2 }),
      [UPLOAD]: { id: 'photo-1' },
      ...api,
    },
  });
  await screen.findByLabelText('What is it called?');
  return view;
}

function typeTitle(title = 'Picnic') {
  fireEvent.changeText(screen.getByLabelText('What is it called?'), title);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function addPhoto() {
  await pressButton('Add photos');
  await pressButton('Choose from your photos');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

/** Keeps only what reached storage, as a restart does. */
async function restartApp() {
  screen.unmount();
  const storedDrafts = await AsyncStorage.getItem(DRAFTS_KEY);
  useStoryDraftsStore.setState({ drafts: {} });
  await AsyncStorage.setItem(DRAFTS_KEY, storedDrafts ?? '');
  await useStoryDraftsStore.persist.rehydrate();
}

it('requires a title', async () => {
  await renderEditor();

  await pressButton('Save story');

  expect(await screen.findByText('Give your story a title.')).toBeOnTheScreen();
});

it('names the limit of an overlong text and keeps the text', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'x'.repeat(50_001));

  await pressButton('Save story');

  expect(await screen.findByText('Use at most 50000 characters. Now: 50001.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?').props.value).toHaveLength(50_001);
});

it('saves a private story with its viewer and opens it', async () => {
  const { api, getUrl } = await renderEditor();
  typeTitle();
  fireEvent.press(screen.getByRole('radio', { name: /^Private/ }));
  await pressButton('Who else can read it?');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Tom Smith' }));
  await pressButton('Done');

  await pressButton('Save story');

  await waitFor(() => expect(getUrl()).toBe('/story/pie'));
  expect(api.getRequests(CREATE)[0].body).toMatchObject({
    visibility: 'private',
    viewer_ids: ['tom'],
  });
  expect(useStoryDraftsStore.getState().drafts).toEqual({});
});

it('links a story to the question that it answers', async () => {
  const { api } = await renderEditor(
    <NewStoryScreen personId="rose" questionId="kitchen" title="Smell?" />,
  );

  await pressButton('Save story');

  await screen.findByText('Story saved');
  expect(api.getRequests(CREATE)[0].body).toMatchObject({
    title: 'Smell?',
    person_ids: ['rose'],
    question_id: 'kitchen',
    question_person_id: 'rose',
  });
});

it('keeps the story form when saving fails offline', async () => {
  await renderEditor(undefined, { [CREATE]: offlineFailure });
  typeTitle();

  await pressButton('Save story');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What is it called?')).toHaveDisplayValue('Picnic');
});

it('restores the text and photos of a draft after a restart', async () => {
  await renderEditor();
  typeTitle();
  await addPhoto();

  await restartApp();
  await renderEditor();

  expect(screen.getByLabelText('What is it called?')).toHaveDisplayValue('Picnic');
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it('repeats a timed-out save with the same ID after a restart', async () => {
  const firstRun = await renderEditor(undefined, { [CREATE]: timeoutFailure });
  typeTitle();
  await pressButton('Save story');
  await screen.findByRole('button', { name: 'Try again' });
  await restartApp();
  const { api } = await renderEditor();

  await pressButton('Save story');

  await screen.findByText('Story saved');
  expect(api.getRequests(CREATE)[0].body.id).toBe(firstRun.api.getRequests(CREATE)[0].body.id);
});

it('deletes a discarded draft with its photo files', async () => {
  const { deviceServices, getUrl } = await renderEditor();
  await addPhoto();

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(getUrl()).toBe('/'));
  expect(useStoryDraftsStore.getState().drafts).toEqual({});
  expect(deviceServices.photoPicker.deletePhoto).toHaveBeenCalledTimes(1);
});

it('closes without asking after a change has been undone', async () => {
  const { getUrl } = await renderEditor();
  typeTitle();
  typeTitle('');

  await pressButton('Close');

  await waitFor(() => expect(getUrl()).toBe('/'));
});

it('deletes drafts and picked photos at sign-out', async () => {
  const { deviceServices } = await renderEditor();
  typeTitle();
  screen.unmount();

  await act(() => clearSession(deviceServices));

  expect(useStoryDraftsStore.getState().drafts).toEqual({});
  expect(await AsyncStorage.getItem(DRAFTS_KEY)).toBeNull();
  expect(deviceServices.photoPicker.deleteAllPhotos).toHaveBeenCalled();
});

it('does not upload a photo again when saving is retried', async () => {
  const { api } = await renderEditor(undefined, { [CREATE]: timeoutFailure });
  typeTitle();
  await addPhoto();
  await pressButton('Save story');

  await pressButton('Try again');

  await waitFor(() => expect(api.getRequests(CREATE)).toHaveLength(2));
  expect(api.getRequests(UPLOAD)).toHaveLength(1);
  expect(api.getRequests(CREATE)[1].body.photo_ids).toEqual(['photo-1']);
});

it('shows which photo is being sent', async () => {
  await renderEditor(undefined, { [UPLOAD]: () => new Promise(() => {}) });
  typeTitle();
  await addPhoto();

  await pressButton('Save story');

  expect(
    await screen.findByRole('progressbar', { name: 'Sending photo 1 of 1' }),
  ).toBeOnTheScreen();
});

it('marks a refused photo and saves nothing', async () => {
  const { api } = await renderEditor(undefined, {
    [UPLOAD]: createApiFailure(422, 'not_an_image'),
  });
  typeTitle();
  await addPhoto();

  await pressButton('Save story');

  expect(await screen.findByText(/This file is not a photo/)).toBeOnTheScreen();
  expect(screen.getByText(/The marked photo cannot be used/)).toBeOnTheScreen();
  expect(api.getRequests(CREATE)).toEqual([]);
});

it('drops the tag of a person who has been deleted', async () => {
  function refuseTags({ body }: FakeRequest) {
    const failure = createApiFailure(422, 'validation_failed', { person_ids: 'not_found' });
    return String(body.person_ids) ? failure : createTestStory();
  }
  await renderEditor(<NewStoryScreen personId="deleted" title="Picnic" />, {
    [CREATE]: refuseTags,
  });

  await pressButton('Save story');

  expect(await screen.findByText('Story saved')).toBeOnTheScreen();
});

it('saves a resumed edit against the version that it started from', async () => {
  const target = { circleId: 'circle-1', storyId: 'pie' };
  const values = toStoryFormValues({ title: 'My title' });
  saveStoryDraft({ target, recordId: 'pie', baseVersion: 1, isAuthor: true, values });
  const { api } = await renderEditor(<EditStoryScreen storyId="pie" />, {
    [READ]: createTestStory({ version: 3 }),
    [UPDATE]: createApiFailure(409, 'stale_version'),
  });

  await pressButton('Save story');

  await waitFor(() => expect(api.getRequests(READ)).toHaveLength(2));
  expect(api.getRequests(UPDATE)[0].body).toMatchObject({ title: 'My title', version: 1 });
  expect(screen.getByLabelText('What is it called?')).toHaveDisplayValue('My title');
});

it('offers no visibility choice to an editor who is not the author', async () => {
  await renderEditor(<EditStoryScreen storyId="pie" />, {
    [READ]: createTestStory({ is_mine: false }),
  });

  expect(screen.getByText('Only the author can change who reads a story.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Private/ })).toBeNull();
});

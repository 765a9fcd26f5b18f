import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  createApiFailure,
  offlineFailure,
  renderScreen,
  timeoutFailure,
  type FakeRequest,
  type FakeRoutes,
} from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';

import { PersonForm } from './PersonForm';

const LIST = 'GET /circles/:circleId/people';
const CREATE = 'POST /circles/:circleId/people';
const READ = 'GET /circles/:circleId/people/:personId';
const UPDATE = 'PATCH /circles/:circleId/people/:personId';

const rose = createTestPerson();

function echoPerson({ body }: FakeRequest) {
  return createTestPerson(body);
}

function renderNewForm(api: FakeRoutes = {}) {
  return renderScreen(<PersonForm />, { api: { [LIST]: [], [CREATE]: echoPerson, ...api } });
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('a new person', () => {
  it('moves from the last name to the day of birth on the return key', async () => {
    renderNewForm();
    const focus = jest.mocked(TextInput.prototype.focus);

    fireEvent(screen.getByLabelText('Last name'), 'submitEditing');

    await waitFor(() =>
      expect(focus.mock.contexts.at(-1)).toHaveProperty(
        'props.aria-label',
        'When were they born? Day',
      ),
    );
  });

  it('explains that a birth year alone gives no reminder', async () => {
    renderNewForm();

    enterText('When were they born? Year', '1934');

    expect(await screen.findByText(/only if it knows the day and month/)).toBeOnTheScreen();
  });

  it('is saved with an approximate birth year and then opened', async () => {
    const { api, getUrl } = renderNewForm();

    enterText('First name', ' George ');
    enterText('When were they born? Year', '1934');
    await pressControl('This year is approximate', 'checkbox');
    await pressControl('Save person');

    await waitFor(() => expect(getUrl()).toMatch(/^\/person\//));
    expect(api.getRequests(CREATE)[0].body).toMatchObject({
      first_name: 'George',
      last_name: null,
      birth: { precision: 'approx_year', year: 1934 },
    });
  });

  it('is saved with 29 February and no year', async () => {
    const { api } = renderNewForm();

    enterText('First name', 'Leo');
    enterText('When were they born? Day', '29');
    await pressControl('When were they born? Month');
    await pressControl('February', 'radio');
    await pressControl('Save person');

    await screen.findByText('Leo is in your circle');
    expect(api.getRequests(CREATE)[0].body.birth).toEqual({
      precision: 'day',
      year: null,
      month: 2,
      day: 29,
    });
  });

  it('shows a missing name and a future birth at their fields', async () => {
    const { api } = renderNewForm();

    enterText('When were they born? Year', '2030');
    await pressControl('Save person');

    expect(await screen.findByText('Enter a first name.')).toBeOnTheScreen();
    expect(screen.getByText('This date is in the future.')).toBeOnTheScreen();
    expect(api.getRequests(CREATE)).toHaveLength(0);
  });

  it('rejects a death before the birth', async () => {
    renderNewForm();

    enterText('First name', 'George');
    enterText('When were they born? Year', '1934');
    await pressControl('No longer with us', 'switch');
    enterText('When did they die? Year', '1920');
    await pressControl('Save person');

    expect(await screen.findByText('This is before they were born.')).toBeOnTheScreen();
  });

  it('ignores an invalid death date once it is hidden again', async () => {
    const { api } = renderNewForm();

    enterText('First name', 'George');
    await pressControl('No longer with us', 'switch');
    enterText('When did they die? Year', '19');
    await pressControl('No longer with us', 'switch');
    await pressControl('Save person');

    await screen.findByText('George is in your circle');
    expect(api.getRequests(CREATE)[0].body).toMatchObject({ is_deceased: false, death: null });
  });

  it('keeps the form when saving fails offline', async () => {
    renderNewForm({ [CREATE]: offlineFailure });

    enterText('First name', 'Rose');
    await pressControl('Save person');

    expect(await screen.findByText(/You.re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Rose');
  });

  it('is retried after a timeout with the same ID and no update', async () => {
    const { api } = renderNewForm({ [CREATE]: timeoutFailure });
    enterText('First name', 'Rose');
    await pressControl('Save person');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    api.setRoutes({ [CREATE]: echoPerson });
    fireEvent.press(retryButton);

    await screen.findByText('Rose is in your circle');
    const [firstAttempt, secondAttempt] = api.getRequests(CREATE);
    expect(secondAttempt.body.id).toBe(firstAttempt.body.id);
    expect(api.getRequests(UPDATE)).toHaveLength(0);
  });

  it('is updated after a replayed create when the form changed in between', async () => {
    const { api } = renderNewForm({ [CREATE]: timeoutFailure, [UPDATE]: echoPerson });
    enterText('First name', 'Rose');
    await pressControl('Save person');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    api.setRoutes({ [CREATE]: rose });
    enterText('First name', 'Rosie');
    fireEvent.press(retryButton);

    await screen.findByText('Rosie is in your circle');
    expect(api.getRequests(UPDATE)[0].body).toMatchObject({ first_name: 'Rosie', version: 1 });
  });

  it('asks before closing with unsaved changes', async () => {
    const { getUrl } = renderNewForm();

    enterText('First name', 'Rose');
    await pressControl('Close');
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    expect(getUrl()).toBe('/screen');

    await pressControl('Discard changes');
    await waitFor(() => expect(getUrl()).toBe('/'));
  });
});

describe('a new person who matches an existing one', () => {
  async function submitDuplicate() {
    const view = renderNewForm({ [LIST]: [rose] });
    await act(() => jest.runOnlyPendingTimersAsync());
    enterText('First name', 'rose');
    enterText('Last name', 'SMITH');
    await pressControl('Save person');
    await screen.findByText('Is this the same person?');
    return view;
  }

  it('opens the existing person and creates nothing', async () => {
    const { api, getUrl } = await submitDuplicate();

    await pressControl('Yes, open their page');

    await waitFor(() => expect(getUrl()).toBe('/person/rose'));
    expect(api.getRequests(CREATE)).toHaveLength(0);
  });

  it('is created when the user says that it is someone else', async () => {
    const { api } = await submitDuplicate();

    await pressControl('No, add a new person');

    await waitFor(() => expect(api.getRequests(CREATE)).toHaveLength(1));
  });
});

describe('a stale update', () => {
  async function submitStaleUpdate() {
    const view = renderScreen(<PersonForm person={rose} />, {
      api: {
        [LIST]: [rose],
        [READ]: { ...rose, first_name: 'Rosalind', version: 2 },
        [UPDATE]: (request: FakeRequest) =>
          request.body.version === 2 ? echoPerson(request) : createApiFailure(409, 'stale_version'),
      },
    });
    enterText('First name', 'Rosie');
    await pressControl('Save person');
    await screen.findByText('Someone changed this too');
    return view;
  }

  it('saves the form over the newer version on request', async () => {
    const { api, getUrl } = await submitStaleUpdate();

    await pressControl(/Save my version/);

    await waitFor(() => expect(getUrl()).toBe('/'));
    expect(api.getRequests(UPDATE)[1].body).toMatchObject({ first_name: 'Rosie', version: 2 });
  });

  it('continues from the newer version on request', async () => {
    const { api } = await submitStaleUpdate();

    await pressControl(/Show their version/);
    await screen.findByDisplayValue('Rosalind');
    await pressControl('Save person');

    await screen.findByText('Saved');
    expect(api.getRequests(UPDATE)[1].body).toMatchObject({ first_name: 'Rosalind', version: 2 });
  });
});

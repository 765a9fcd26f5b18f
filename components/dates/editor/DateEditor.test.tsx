import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createApiFailure, offlineFailure, renderScreen, type FakeRoutes } from '@/test-support';
import { createTestDateEvent } from '@/test-support/createTestDate';
import { createTestPerson } from '@/test-support/createTestPerson';
import { createFakeDatePicker } from '@/test-support/fakes/datePicker';

import { EditDateScreen } from './EditDateScreen';
import { NewDateScreen } from './NewDateScreen';

const CREATE_ROUTE = 'POST /circles/:circleId/dates';
const READ_ROUTE = 'GET /circles/:circleId/dates/:eventId';
const UPDATE_ROUTE = 'PATCH /circles/:circleId/dates/:eventId';
const BIRTHDAY_ROUTE = 'PUT /circles/:circleId/people/:personId/dates/birthday';
const PEOPLE_ROUTE = 'GET /circles/:circleId/people';

const rose = createTestPerson({ birth: { precision: 'day', year: 1990, month: 3, day: 11 } });
const george = createTestPerson({ id: 'george', first_name: 'George' });

function renderEditor(element: ReactElement, api: FakeRoutes = {}, pickedValues: string[] = []) {
  return renderScreen(element, {
    deviceServices: { datePicker: createFakeDatePicker(pickedValues) },
    api: {
      [PEOPLE_ROUTE]: [rose, george],
      'GET /circles/:circleId/relations': [
        {
          id: 'marriage',
          from_person: 'rose',
          to_person: 'george',
          type: 'partner',
          qualifier: 'married',
        },
      ],
      'GET /circles/:circleId/dates': [],
      'GET /reference/time-zones': [],
      'POST /dates/preview': { dates: ['2027-05-30', '2028-05-28', '2029-05-27'] },
      [READ_ROUTE]: createTestDateEvent(),
      [CREATE_ROUTE]: createTestDateEvent(),
      [UPDATE_ROUTE]: createTestDateEvent({ version: 2 }),
      [BIRTHDAY_ROUTE]: rose,
      ...api,
    },
  });
}

async function selectOption(fieldName: RegExp, optionName: RegExp) {
  fireEvent.press(await screen.findByRole('button', { name: fieldName }));
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function enterDayAndMonth(day: string, monthName: RegExp) {
  fireEvent.changeText(screen.getByLabelText('Day'), day);
  await selectOption(/^Month/, monthName);
}

function enterTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('What is it called?'), title);
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save date' }));
}

async function saveAndGetBody({ api, getUrl }: ReturnType<typeof renderEditor>, route: string) {
  pressSave();
  await waitFor(() => expect(getUrl()).toBe('/'));
  return api.getRequests(route)[0].body;
}

describe('an event', () => {
  it('previews the next three dates of a complete rule', async () => {
    renderEditor(<NewDateScreen />);

    await selectOption(/^When does it happen/, /^A weekday of the month/);
    await selectOption(/^Month/, /^May/);

    expect(await screen.findByLabelText('28 May 2028')).toBeOnTheScreen();
  });

  it('saves a picked time and end as a start and a duration', async () => {
    const editor = renderEditor(<NewDateScreen date="2027-01-23" />, {}, ['22:00', '01:30']);
    enterTitle('Party');

    fireEvent.press(screen.getByRole('button', { name: 'Starts at' }));
    fireEvent.press(screen.getByRole('button', { name: 'Ends at' }));

    expect(await saveAndGetBody(editor, CREATE_ROUTE)).toMatchObject({
      rule_type: 'one_time',
      rule: { date: '2027-01-23' },
      start_time: '22:00',
      duration_min: 210,
    });
  });

  it('fills the title and the rule from a preset', async () => {
    const preset = { title: 'Purim', rule_type: 'hebrew', rule: { month: 13, day: 14 } };
    const editor = renderEditor(<NewDateScreen kind="holiday" />, {
      'GET /circles/:circleId/date-presets': [{ ...preset, key: 'purim', next_date: null }],
    });

    fireEvent.press(screen.getByRole('button', { name: /^Pick a well-known holiday/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Purim' }));

    expect(await saveAndGetBody(editor, CREATE_ROUTE)).toMatchObject(preset);
  });

  it('names a wedding anniversary after its couple and links only the relation', async () => {
    const editor = renderEditor(
      <NewDateScreen kind="anniversary" relationId="marriage" personId="rose" />,
    );
    await screen.findByDisplayValue('Rose & George');

    await enterDayAndMonth('14', /^January/);
    fireEvent.changeText(screen.getByLabelText('Since what year?'), '1987');

    expect(await saveAndGetBody(editor, CREATE_ROUTE)).toMatchObject({
      relation_id: 'marriage',
      person_id: null,
      base_year: 1987,
    });
  });

  it('renames a wedding anniversary when another couple is chosen', async () => {
    const marriage = { from_person: 'rose', type: 'partner', qualifier: 'married' };
    renderEditor(<NewDateScreen kind="anniversary" relationId="first" />, {
      [PEOPLE_ROUTE]: [rose, george, createTestPerson({ id: 'tom', first_name: 'Tom' })],
      'GET /circles/:circleId/relations': [
        { ...marriage, id: 'first', to_person: 'george' },
        { ...marriage, id: 'second', to_person: 'tom' },
      ],
    });
    await screen.findByDisplayValue('Rose & George');

    await selectOption(/wedding day/, /^Rose & Tom/);

    expect(await screen.findByDisplayValue('Rose & Tom')).toBeOnTheScreen();
  });

  it('repeats yearly by default once its kind is an anniversary', async () => {
    renderEditor(<NewDateScreen />);

    fireEvent.press(screen.getByRole('radio', { name: 'Anniversary' }));

    expect(await screen.findByText('The same day every year')).toBeOnTheScreen();
  });

  it('reports 31 April at its field', async () => {
    renderEditor(<NewDateScreen kind="holiday" />);

    await enterDayAndMonth('31', /^April/);

    expect(await screen.findByText('That month has no such day.')).toBeOnTheScreen();
  });

  it('shows a rule that the server rejects at its field', async () => {
    const failure = createApiFailure(422, 'validation_failed', { 'rule.date': 'invalid' });
    renderEditor(<NewDateScreen date="3500-01-23" />, { [CREATE_ROUTE]: failure });
    enterTitle('Party');

    pressSave();

    expect(await screen.findByText('Please check this.')).toBeOnTheScreen();
  });

  it('keeps the form when saving fails offline', async () => {
    renderEditor(<NewDateScreen date="2027-01-23" />, { [CREATE_ROUTE]: offlineFailure });
    enterTitle('Party');

    pressSave();

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Party')).toBeOnTheScreen();
  });

  it('keeps the title after a visit to the birthday kind', async () => {
    renderEditor(<NewDateScreen />);
    enterTitle('Party');

    fireEvent.press(screen.getByRole('radio', { name: 'Birthday' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Event' }));

    expect(await screen.findByDisplayValue('Party')).toBeOnTheScreen();
  });

  it('updates the version that it read', async () => {
    const editor = renderEditor(<EditDateScreen eventId="picnic" />);

    fireEvent.press(await screen.findByRole('checkbox', { name: 'A week before' }));

    expect(await saveAndGetBody(editor, UPDATE_ROUTE)).toMatchObject({
      version: 1,
      offsets_days: [3, 0, 7],
      rule: { month: 5, weekday: 7, n: -1 },
    });
  });

  it('offers the newer version after a conflict', async () => {
    const { api } = renderEditor(<EditDateScreen eventId="picnic" />, {
      [UPDATE_ROUTE]: createApiFailure(409, 'stale_version'),
    });
    await screen.findByDisplayValue('Picnic');
    api.setRoutes({ [READ_ROUTE]: createTestDateEvent({ title: 'Barbecue', version: 2 }) });

    pressSave();
    fireEvent.press(await screen.findByRole('button', { name: /^Show their version/ }));

    expect(await screen.findByDisplayValue('Barbecue')).toBeOnTheScreen();
  });
});

describe('a birthday', () => {
  it('edits the chosen person', async () => {
    const editor = renderEditor(<NewDateScreen kind="birthday" />);
    await selectOption(/^Whose birthday/, /^Rose/);

    fireEvent.changeText(await screen.findByDisplayValue('1990'), '1937');

    expect(await saveAndGetBody(editor, BIRTHDAY_ROUTE)).toEqual({
      version: 1,
      date: { precision: 'day', year: 1937, month: 3, day: 11 },
      rule_type: 'fixed',
      offsets_days: [3, 0],
    });
  });

  it('offers the Hebrew month and day of the birth date', async () => {
    const editor = renderEditor(<NewDateScreen kind="birthday" personId="rose" />, {
      'GET /dates/lunar-rules': { hebrew: { month: 13, day: 14 }, islamic: null, chinese: null },
    });
    await selectOption(/^Which calendar/, /^Hebrew calendar/);

    fireEvent.press(await screen.findByRole('button', { name: /^Use 14 Adar/ }));

    expect(await saveAndGetBody(editor, BIRTHDAY_ROUTE)).toMatchObject({
      rule_type: 'hebrew',
      rule: { month: 13, day: 14 },
    });
  });

  it('warns that a year alone brings no reminder', async () => {
    renderEditor(<NewDateScreen kind="birthday" personId="george" />);

    fireEvent.changeText(await screen.findByLabelText('When were they born? Year'), '1934');

    expect(await screen.findByText(/^Without a day and month/)).toBeOnTheScreen();
  });

  it('explains why a contributor cannot change it', async () => {
    renderEditor(<NewDateScreen kind="birthday" personId="rose" />, {
      [PEOPLE_ROUTE]: [{ ...rose, can_edit: false }],
    });

    expect(await screen.findByText(/^Only the member who added this person/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ContactsAccess, DeviceContact } from '@/services/device/contacts';
import { renderScreen } from '@/test-support';
import { createTestPreview } from '@/test-support/createTestImport';
import { createFakeContacts } from '@/test-support/fakes/contacts';

import { ContactsImportScreen } from './ContactsImportScreen';

const PREVIEW = 'POST /circles/:circleId/imports/contacts';
const CONTACTS: DeviceContact[] = [
  { id: '1', first_name: 'Aaron', phone: '555 0101' },
  { id: '2', first_name: 'Семён', birthday: { year: 1604, month: 2, day: 29 } },
  { id: '3', first_name: 'Zoe', birthday: { year: 1980, month: 4, day: 15 } },
  { id: '4', first_name: '', phone: '555 0199' },
];

function renderContacts(access: ContactsAccess = 'granted') {
  const contacts = createFakeContacts(CONTACTS, access);
  const { api } = renderScreen(<ContactsImportScreen />, {
    api: { [PREVIEW]: createTestPreview() },
    deviceServices: { contacts },
  });
  return { api, contacts };
}

async function press(role: 'button' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function getRowLabels() {
  return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}

it('lists named contacts, those with birthdays first, without a placeholder year', async () => {
  renderContacts();
  await screen.findByText('Zoe');

  expect(getRowLabels()).toEqual(['Zoe, 15 April 1980', 'Семён, 29 February', 'Aaron, 555 0101']);
});

it('finds a contact whose name differs by case and ё', async () => {
  renderContacts();

  fireEvent.changeText(await screen.findByLabelText('Search contacts'), 'семен');

  await waitFor(() => expect(getRowLabels()).toEqual(['Семён, 29 February']));
});

it('selects a whole group at once', async () => {
  renderContacts();

  fireEvent.press((await screen.findAllByRole('button', { name: 'Select all' }))[0]);

  expect(screen.getByRole('button', { name: 'Continue with 2 people' })).toBeEnabled();
});

it('sends only the chosen contacts', async () => {
  const { api } = renderContacts();

  await press('checkbox', /Семён/);
  await press('button', 'Continue with 1 person');

  await screen.findByText('Check and add');
  expect(api.getRequests(PREVIEW)[0].body).toEqual({
    contacts: [{ first_name: 'Семён', birth_year: null, birth_month: 2, birth_day: 29 }],
  });
});

it('keeps the selection after going back from the review', async () => {
  renderContacts();
  await press('checkbox', /Zoe/);
  await press('button', 'Continue with 1 person');
  await screen.findByText('Check and add');

  await press('button', 'Back');

  expect(await screen.findByRole('checkbox', { name: /Zoe/ })).toBeChecked();
});

it('asks for access only after explaining why', async () => {
  const { contacts } = renderContacts('askable');
  await screen.findByText('Your phone already knows some birthdays');
  expect(contacts.requestAccess).not.toHaveBeenCalled();

  await press('button', 'Show my contacts');

  expect(await screen.findByText('Zoe')).toBeOnTheScreen();
});

it('offers the system settings when access is denied', async () => {
  const { contacts } = renderContacts('denied');

  await press('button', 'Open settings');

  await waitFor(() => expect(contacts.openSettings).toHaveBeenCalled());
});

it('offers to share more contacts when access is limited', async () => {
  const { contacts } = renderContacts('limited');

  await press('button', 'Share more contacts');

  await waitFor(() => expect(screen.queryByText('Share more contacts')).toBeNull());
  expect(contacts.extendAccess).toHaveBeenCalled();
});

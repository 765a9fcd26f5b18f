import { getContactsAsync } from 'expo-contacts/legacy';

import { nativeContacts } from './contacts';

jest.mock('expo-contacts', () => ({}));
jest.mock('expo-contacts/legacy', () => ({ Fields: {}, getContactsAsync: jest.fn() }));

async function readBirthday(birthday: object) {
  (getContactsAsync as jest.Mock).mockResolvedValue({ data: [{ id: '1', birthday }] });
  const [contact] = await nativeContacts.listContacts();
  return contact.birthday;
}

it('converts the zero-based month of a birthday', async () => {
  expect(await readBirthday({ year: 1980, month: 0, day: 31 })).toEqual({
    year: 1980,
    month: 1,
    day: 31,
  });
});

it('ignores a birthday that has no day', async () => {
  expect(await readBirthday({ year: 1980 })).toBeNull();
});

import type { Contacts, ContactsAccess, DeviceContact } from '@/services/device/contacts';

/** Set this localStorage key to `denied` or `limited` to preview those states. */
const ACCESS_KEY = 'browserContacts.access';
const LIMITED_CONTACT_COUNT = 3;

const SAMPLE_CONTACTS: Omit<DeviceContact, 'id'>[] = [
  { first_name: 'Ann', last_name: 'Lee', birthday: { year: 1980, month: 4, day: 15 } },
  { first_name: 'José', last_name: 'García', birthday: { year: 1604, month: 9, day: 2 } },
  { first_name: 'Семён', last_name: 'Ёлкин', birthday: { month: 2, day: 29 } },
  { first_name: 'Helen', last_name: 'Smith', phone: '+44 7700 900101' },
  { first_name: 'Татьяна', last_name: 'Орлова', phone: '+7 900 000-01-02' },
  { first_name: 'Priya', last_name: 'Nair', birthday: { year: 1992, month: 11, day: 23 } },
  { first_name: 'Dentist', phone: '+44 7700 900103' },
  { first_name: 'Maximiliana', last_name: 'Featherstonehaugh-Cholmondeley' },
];

function getStoredAccess(): ContactsAccess {
  return (localStorage.getItem(ACCESS_KEY) as ContactsAccess | null) ?? 'askable';
}

async function grantAccess(): Promise<void> {
  localStorage.setItem(ACCESS_KEY, 'granted');
}

export const browserContacts: Contacts = {
  getAccess: async () => getStoredAccess(),
  requestAccess: grantAccess,
  extendAccess: grantAccess,
  openSettings: grantAccess,

  async listContacts() {
    const contacts = SAMPLE_CONTACTS.map((contact, index) => ({ ...contact, id: String(index) }));
    return getStoredAccess() === 'limited' ? contacts.slice(0, LIMITED_CONTACT_COUNT) : contacts;
  },
};

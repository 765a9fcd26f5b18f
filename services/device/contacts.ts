import {
  Contact,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactDate,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Fields, getContactsAsync, type ExistingContact } from 'expo-contacts/legacy';
import { Linking } from 'react-native';

/** `askable`: not granted, but the system still shows its prompt. `limited`: iOS 18's subset. */
export type ContactsAccess = 'askable' | 'denied' | 'limited' | 'granted';

export type DeviceContact = {
  id: string;
  first_name: string;
  middle_name?: string | null;
  last_name?: string | null;
  birth_last_name?: string | null;
  phone?: string | null;
  /** `month` is 1 to 12. */
  birthday?: ContactDate | null;
};

export interface Contacts {
  getAccess(): Promise<ContactsAccess>;
  requestAccess(): Promise<void>;
  /** Under limited access, lets the user share more contacts with the app. */
  extendAccess(): Promise<void>;
  openSettings(): Promise<void>;
  listContacts(): Promise<DeviceContact[]>;
}

const FIELDS = [
  Fields.FirstName,
  Fields.MiddleName,
  Fields.LastName,
  Fields.MaidenName,
  Fields.PhoneNumbers,
  Fields.Birthday,
];

function toBirthday({ birthday }: ExistingContact): ContactDate | null {
  // iOS also stores a birthday that is only a year.
  if (birthday?.month === undefined || birthday.day === undefined) {
    return null;
  }
  // The legacy API counts months from 0.
  return { year: birthday.year, month: birthday.month + 1, day: birthday.day };
}

function toAccess(permission: ContactsPermissionResponse): ContactsAccess {
  if (permission.granted) {
    return permission.accessPrivileges === 'limited' ? 'limited' : 'granted';
  }
  return permission.canAskAgain ? 'askable' : 'denied';
}

export const nativeContacts: Contacts = {
  async getAccess() {
    return toAccess(await getPermissionsAsync());
  },

  async requestAccess() {
    await requestPermissionsAsync();
  },

  async extendAccess() {
    await Contact.presentAccessPicker();
  },

  openSettings: () => Linking.openSettings(),

  async listContacts() {
    // On Android, Contact.getAllDetails rejects the whole address book if one date is not
    // YYYY-MM-DD or --MM-DD, and synced accounts also store timestamps.
    const { data } = await getContactsAsync({ fields: FIELDS });
    return data.map((contact) => ({
      id: contact.id,
      first_name: contact.firstName ?? '',
      middle_name: contact.middleName,
      last_name: contact.lastName,
      birth_last_name: contact.maidenName,
      phone: contact.phoneNumbers?.[0]?.number,
      birthday: toBirthday(contact),
    }));
  },
};

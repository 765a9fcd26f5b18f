import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactDate,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Linking, Platform } from 'react-native';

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
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.MAIDEN_NAME,
  ContactField.PHONES,
  // Android rejects BIRTHDAY. It lists the birthday among the labelled dates.
  Platform.OS === 'ios' ? ContactField.BIRTHDAY : ContactField.DATES,
] as const;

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
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map((contact) => ({
      id: contact.id,
      first_name: contact.givenName ?? '',
      middle_name: contact.middleName,
      last_name: contact.familyName,
      birth_last_name: contact.maidenName,
      phone: contact.phones?.[0]?.number,
      birthday: contact.birthday ?? contact.dates?.find(({ label }) => label === 'birthday')?.date,
    }));
  },
};

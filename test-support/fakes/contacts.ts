import type { Contacts, ContactsAccess, DeviceContact } from '@/services/device/contacts';

/** A request for access is always granted. */
export function createFakeContacts(
  contacts: DeviceContact[] = [],
  initialAccess: ContactsAccess = 'granted',
): jest.Mocked<Contacts> {
  let access = initialAccess;
  const grantAccess = async (): Promise<void> => {
    access = 'granted';
  };
  return {
    getAccess: jest.fn(async () => access),
    requestAccess: jest.fn(grantAccess),
    extendAccess: jest.fn(grantAccess),
    openSettings: jest.fn(async () => {}),
    listContacts: jest.fn(async () => contacts),
  };
}

import type { Contacts } from '@/services/device/contacts';

export function createFakeContacts(): Contacts {
  return {};
}

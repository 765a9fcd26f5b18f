import type { Contacts } from '@/services/device/contacts';

export const browserContacts: Contacts = {};

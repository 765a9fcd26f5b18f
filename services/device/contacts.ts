export type Contacts = Record<string, never>;

export const nativeContacts: Contacts = {};

import type { PersonRead } from '@/services/api';

/** Returns Rose Smith as the API does, with `overrides` applied. */
export function createTestPerson(overrides: Partial<PersonRead> = {}): PersonRead {
  return {
    id: 'rose',
    version: 1,
    first_name: 'Rose',
    middle_name: null,
    last_name: 'Smith',
    birth_last_name: null,
    gender: null,
    birth: null,
    death: null,
    is_deceased: false,
    remembrance_on: false,
    phone: null,
    photo_id: null,
    kinship_label: null,
    is_me: false,
    can_edit: true,
    ...overrides,
  };
}

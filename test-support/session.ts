import type { CircleRead, UserRead } from '@/services/api';

export const testUser: UserRead = {
  id: 'user-1',
  email: 'anna@example.com',
  display_name: 'Anna Smith',
  locale: 'en',
  country: 'GB',
  time_zone: 'Europe/London',
  email_on: true,
  newsletter_on: true,
  is_telegram_available: true,
  is_telegram_connected: false,
};

export const testCircle: CircleRead = {
  id: 'circle-1',
  name: 'Smiths',
  type: 'family',
  owner_id: testUser.id,
  country: 'GB',
  region: null,
  holidays_on: true,
  member_count: 1,
  role: 'owner',
  me_person_id: null,
};

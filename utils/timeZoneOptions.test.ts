import { createTimeZoneOptions } from './timeZoneOptions';

const kolkata = {
  id: 'Asia/Kolkata',
  city: 'Kolkata',
  country: 'IN',
  country_name: 'India',
  utc_offset_minutes: 330,
};

it.each([
  [330, 'India · UTC+5:30'],
  [-480, 'India · UTC−8'],
  [0, 'India · UTC'],
])('describes an offset of %i minutes', (offsetMinutes, expectedDescription) => {
  const [option] = createTimeZoneOptions(
    [{ ...kolkata, utc_offset_minutes: offsetMinutes }],
    kolkata.id,
    'IN',
  );

  expect(option.description).toBe(expectedDescription);
});

it('adds the selected zone when the list lacks it', () => {
  const options = createTimeZoneOptions([kolkata], 'Asia/Calcutta', 'IN');

  expect(options.map(({ label }) => label)).toEqual(['Calcutta', 'Kolkata']);
});

it("lists the chosen country's zones first", () => {
  const tokyo = { ...kolkata, id: 'Asia/Tokyo', city: 'Tokyo', country: 'JP' };

  const options = createTimeZoneOptions([kolkata, tokyo], '', 'JP');

  expect(options.map(({ label }) => label)).toEqual(['Tokyo', 'Kolkata']);
});

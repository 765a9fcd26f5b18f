import { z } from 'zod';

import type { Translate } from '@/lib/i18n';
import type { Person, PersonInput } from '@/lib/queries/people';
import type { CalendarDate } from '@/utils/calendarDate';
import { isDateValueBefore, toDateValue } from '@/utils/dateValue';
import {
  createDateValueSchema,
  toDateValueDraft,
  type DateValueDraft,
} from '@/utils/dateValueDraft';

const MAX_NAME_LENGTH = 100;
const MAX_PHONE_LENGTH = 40;

export const genderChoices = ['female', 'male', 'unknown'] as const;

/** Field names match the request's, so that the server's field errors reach them. */
export type PersonFormValues = {
  first_name: string;
  middle_name: string;
  last_name: string;
  birth_last_name: string;
  gender: (typeof genderChoices)[number];
  birth: DateValueDraft;
  death: DateValueDraft;
  is_deceased: boolean;
  remembrance_on: boolean;
  phone: string;
  is_me: boolean;
};

export function toPersonFormValues(person: Partial<Person> = {}): PersonFormValues {
  return {
    first_name: person.first_name ?? '',
    middle_name: person.middle_name ?? '',
    last_name: person.last_name ?? '',
    birth_last_name: person.birth_last_name ?? '',
    gender: person.gender ?? 'unknown',
    birth: toDateValueDraft(person.birth),
    death: toDateValueDraft(person.death),
    is_deceased: person.is_deceased ?? false,
    remembrance_on: person.remembrance_on ?? false,
    phone: person.phone ?? '',
    is_me: person.is_me ?? false,
  };
}

/** The death fields are hidden for a living person, so what they hold is ignored. */
function clearHiddenFields(values: PersonFormValues): PersonFormValues {
  return values.is_deceased
    ? values
    : { ...values, death: toDateValueDraft(), remembrance_on: false };
}

export function createPersonSchema(
  t: Translate,
  today: CalendarDate,
): z.ZodType<PersonInput, PersonFormValues> {
  const createText = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('people.form.tooLong', { limit }));
  const optionalName = createText(MAX_NAME_LENGTH).transform((name) => name || null);
  const pastDate = createDateValueSchema(t).refine(
    (date) => !date || !isDateValueBefore(toDateValue(today), date),
    t('people.errors.date_in_future'),
  );

  const fields = z
    .object({
      first_name: createText(MAX_NAME_LENGTH).min(1, t('people.form.firstNameRequired')),
      middle_name: optionalName,
      last_name: optionalName,
      birth_last_name: optionalName,
      gender: z.enum(genderChoices).transform((gender) => (gender === 'unknown' ? null : gender)),
      birth: pastDate,
      death: pastDate,
      is_deceased: z.boolean(),
      remembrance_on: z.boolean(),
      phone: createText(MAX_PHONE_LENGTH)
        .refine((phone) => !phone || /\d/.test(phone), t('people.form.invalidPhone'))
        .transform((phone) => phone || null),
      is_me: z.boolean(),
    })
    .refine(({ birth, death }) => !birth || !death || !isDateValueBefore(death, birth), {
      path: ['death'],
      message: t('people.errors.death_before_birth'),
    });

  return z.transform(clearHiddenFields).pipe(fields);
}

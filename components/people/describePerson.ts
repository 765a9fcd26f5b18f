import type { Translate } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { formatLifeSummary } from '@/utils/age';
import type { CalendarDate } from '@/utils/calendarDate';
import { capitalize, joinDetails } from '@/utils/text';

/** "You · 36", "Grandpa · around 1934 – 2019", or empty when nothing is known. */
export function describePerson(person: Person, today: CalendarDate, t: Translate): string {
  const label = person.is_me ? t('people.you') : person.kinship_label;
  return capitalize(joinDetails([label, formatLifeSummary(person, today, t)]));
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Pill } from '@/components/ui';
import { useTranslation, type Translate } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { useToday } from '@/lib/useToday';
import { formatAge, formatAgeInWords, getAge, isBirthdayOn } from '@/utils/age';
import { formatDateValue } from '@/utils/dateValue';
import { joinDetails } from '@/utils/text';

function formatLifeDates(birth: string | null, death: string | null, t: Translate): string {
  if (death) {
    return birth ? `${birth} – ${death}` : t('people.person.died', { date: death });
  }
  return joinDetails([
    birth && t('people.person.born', { date: birth }),
    t('people.person.remembered'),
  ]);
}

type LifeDatesProps = { person: Person; onEdit: () => void };

export function LifeDates({ person, onEdit }: LifeDatesProps): ReactElement {
  const { t, locale } = useTranslation();
  const today = useToday();
  const birthText = person.birth && formatDateValue(person.birth, t, locale);
  const deathText = person.death && formatDateValue(person.death, t, locale);
  const age = getAge(person, today);

  if (person.is_deceased) {
    const ageAtDeath =
      age && t('people.person.agedAtDeath', { count: age.years, age: formatAge(age) });
    const label = joinDetails([formatLifeDates(birthText, deathText, t), ageAtDeath]);
    return <Badge tint="neutral" icon="leaf-outline" label={label} className="self-center" />;
  }

  const ageText = age && formatAgeInWords(age, t);
  const turnsText =
    age?.years && isBirthdayOn(person.birth, today)
      ? t('people.person.turnsToday', { age: age.years })
      : null;
  return (
    <View className="items-center">
      {birthText ? (
        <Badge icon="gift-outline" label={joinDetails([birthText, turnsText ?? ageText])} />
      ) : (
        <Pill icon="gift-outline" label={t('people.person.addBirthday')} onPress={onEdit} />
      )}
    </View>
  );
}

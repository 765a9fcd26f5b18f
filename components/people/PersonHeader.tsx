import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PersonPortrait } from '@/components/photos/PersonPortrait';
import { ScreenTitle, Text } from '@/components/ui';
import { useTranslation, type Translate } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { getPersonFullName } from '@/utils/personName';
import { capitalize, joinDetails } from '@/utils/text';

function getSubtitle(person: Person, t: Translate): string {
  const { is_me, kinship_label, birth_last_name, last_name } = person;
  const wasRenamed = birth_last_name && birth_last_name !== last_name;
  return capitalize(
    joinDetails([
      is_me && t('people.person.thisIsYou'),
      kinship_label && t('people.person.yourRelative', { label: kinship_label }),
      wasRenamed && t('people.person.bornAs', { name: birth_last_name }),
    ]),
  );
}

export function PersonHeader({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const subtitle = getSubtitle(person, t);
  return (
    <View className="items-center">
      <PersonPortrait person={person} />
      <ScreenTitle className="mt-2 max-w-full text-center">{getPersonFullName(person)}</ScreenTitle>
      {subtitle ? <Text className="max-w-full text-center text-text-muted">{subtitle}</Text> : null}
    </View>
  );
}

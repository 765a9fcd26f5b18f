import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Card, Section, Text, Touchable } from '@/components/ui';
import { useTranslation, type Translate } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import type { Family } from '@/lib/queries/relations';
import type { LabelledPerson } from '@/services/api';
import { getPersonName } from '@/utils/personName';
import { capitalize, joinLabelParts } from '@/utils/text';

type ChainStep = { person: Person; description: string };

function listSteps(family: Family, chain: LabelledPerson[], t: Translate): ChainStep[] {
  const steps: ChainStep[] = [];
  for (const { person_id, label } of chain) {
    const person = family.peopleById.get(person_id);
    const previous = steps.at(-1)?.person;
    if (person) {
      const description = previous
        ? t(`relations.family.theirs.${previous.gender ?? 'unknown'}`, { label })
        : t(`relations.chain.yours.${person.gender ?? 'unknown'}`, { label });
      steps.push({ person, description: capitalize(description) });
    }
  }
  return steps;
}

type KinshipChainProps = { family: Family; chain: LabelledPerson[] };

/** "Your mum Helen, her brother Paul, his son Sam". A chain of one would repeat the label. */
export function KinshipChain({ family, chain }: KinshipChainProps): ReactElement | null {
  const { t } = useTranslation();
  const steps = listSteps(family, chain, t);
  if (steps.length < 2) {
    return null;
  }
  return (
    <Section title={t('relations.chain.title')}>
      <Card className="py-3">
        {steps.map(({ person, description }, stepIndex) => (
          <View key={person.id}>
            {stepIndex > 0 && <View className="ml-[22px] h-4 w-0.5 rounded-full bg-primary" />}
            <Touchable
              aria-label={joinLabelParts([description, getPersonName(person)])}
              disabled={stepIndex === steps.length - 1}
              onPress={() => router.push(`/person/${person.id}`)}
              className="flex-row items-center gap-3 py-1"
            >
              <PersonAvatar person={person} />
              <View className="flex-1">
                <Text variant="secondary">{description}</Text>
                <Text variant="name" numberOfLines={2}>
                  {getPersonName(person)}
                </Text>
              </View>
            </Touchable>
          </View>
        ))}
      </Card>
    </Section>
  );
}

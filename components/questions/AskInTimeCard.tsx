import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { getPersonShortName } from '@/utils/personName';
import { joinDetails } from '@/utils/text';

import { QuestionCard } from './QuestionCard';
import { useElderPeople, type Elder } from './useElderPeople';

/** The elder with the fewest closed questions, so that the card rotates. The user wins a tie. */
function findNextElder(elders: Elder[]): Elder | undefined {
  const minClosedCount = Math.min(...elders.map((elder) => elder.closed_count));
  const candidates = elders.filter((elder) => elder.closed_count === minClosedCount);
  return candidates.find((elder) => elder.person.is_me) ?? candidates[0];
}

/** One suggested question under a section header. Renders nothing when there is none. */
export function AskInTimeCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: elders = [] } = useElderPeople();
  const elder = findNextElder(elders);
  if (!elder?.next_question) {
    return null;
  }

  const { person } = elder;
  const label = person.is_me
    ? t('questions.forYou')
    : joinDetails([getPersonShortName(person), person.kinship_label]);
  return (
    <Section
      title={t('questions.title')}
      action={{
        label: t('questions.moreQuestions'),
        onPress: () => router.push({ pathname: '/ask-in-time', params: { personId: person.id } }),
      }}
    >
      <QuestionCard
        personId={person.id}
        question={elder.next_question}
        label={label}
        tint="event"
      />
    </Section>
  );
}

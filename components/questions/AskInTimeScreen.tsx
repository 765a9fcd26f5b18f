import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { ElderPicker } from './ElderPicker';
import { PersonQuestionList, QuestionListSkeleton } from './PersonQuestionList';
import { useElderPeople, type Elder } from './useElderPeople';

export function AskInTimeScreen({ initialPersonId }: { initialPersonId?: string }): ReactElement {
  const { t } = useTranslation();
  const query = useElderPeople();
  const [selectedId, setSelectedId] = useState(initialPersonId);

  function renderElders(elders: Elder[]): ReactElement {
    if (elders.length === 0) {
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('questions.noElders.title')}
          message={t('questions.noElders.message')}
          action={{
            label: t('questions.noElders.action'),
            onPress: () => router.push('/person/new'),
          }}
          className="px-5"
        />
      );
    }

    const allPeople = elders.map((elder) => elder.person);
    // The person whom the screen was opened for comes first, so that the selection is in view.
    const people = [
      ...allPeople.filter((person) => person.id === initialPersonId),
      ...allPeople.filter((person) => person.id !== initialPersonId),
    ];
    const selectedPerson = people.find((person) => person.id === selectedId) ?? people[0];
    return (
      <>
        <View className="px-5 py-2">
          <ElderPicker
            people={people}
            selectedId={selectedPerson.id}
            onSelect={setSelectedId}
            onEndReached={query.loadNextPage}
          />
        </View>
        <PersonQuestionList key={selectedPerson.id} personId={selectedPerson.id} />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('questions.title')} />} isScrollable={false}>
      <QueryState query={query} skeleton={<QuestionListSkeleton />} className="px-5 pt-2">
        {renderElders}
      </QueryState>
    </Screen>
  );
}

import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/people/PersonRow';
import {
  Button,
  EmptyState,
  ListCard,
  ListCardItem,
  ListRow,
  QueryState,
  ScreenList,
  SearchField,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';
import { useCreatePerson, usePeople, useSetMePerson, type Person } from '@/lib/queries/people';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { useSearch } from '@/lib/useSearch';
import { getPersonSearchText } from '@/utils/personName';

const MIN_SEARCHABLE_COUNT = 8;

type MePersonPickerProps = {
  /** Called once the viewer is linked to a person. */
  onDone?: () => void;
  skipAction?: { label: string; onPress: () => void };
};

function MePersonList(props: MePersonPickerProps & { people: Person[] }): ReactElement {
  const { people, onDone, skipAction } = props;
  const { t } = useTranslation();
  const isFamilyCircle = useActiveCircle().type === 'family';
  const displayName = useCurrentUser().display_name ?? '';
  const setMePerson = useSetMePerson();
  const createPerson = useCreatePerson();
  const [newPersonId] = useState(randomUUID);
  const [query, setQuery] = useState('');
  const livingPeople = useMemo(() => people.filter((person) => !person.is_deceased), [people]);
  const matches = useSearch(livingPeople, getPersonSearchText, query);
  const isPending = setMePerson.isPending || createPerson.isPending;

  function addMyself(): void {
    const [firstName, ...otherNames] = displayName.split(' ');
    const names = { first_name: firstName, last_name: otherNames.join(' ') };
    createPerson.mutate({ id: newPersonId, ...names, is_me: true }, { onSuccess: onDone });
  }

  const skipButton = skipAction && <Button {...skipAction} variant="text" size="small" />;

  if (livingPeople.length === 0) {
    return (
      <EmptyState
        title={t('tree.me.emptyTitle')}
        message={t('tree.me.emptyMessage')}
        className="px-5"
      >
        <Button label={t('tree.me.addMyself')} isLoading={isPending} onPress={addMyself} />
        {skipButton}
      </EmptyState>
    );
  }

  const header = (
    <View className="gap-3 pb-3">
      <View className="gap-1">
        <Text variant="headline" role="heading">
          {t('tree.me.title')}
        </Text>
        <Text className="text-text-muted">
          {t(isFamilyCircle ? 'tree.me.message' : 'tree.me.plainMessage')}
        </Text>
      </View>
      <ListCard>
        <ListRow
          icon="person-add-outline"
          tint="birthday"
          title={t('tree.me.notListed')}
          subtitle={t('tree.me.addAs', { name: displayName })}
          isDisabled={isPending}
          onPress={addMyself}
        />
      </ListCard>
      {livingPeople.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
      )}
    </View>
  );

  return (
    <>
      <ScreenList
        data={matches}
        keyExtractor={(person) => person.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text className="py-8 text-center text-text-muted">{t('ui.noMatches')}</Text>
        }
        renderItem={({ item: person, index }) => (
          <ListCardItem index={index} count={matches.length}>
            <PersonRow
              person={person}
              isDisabled={isPending}
              onPress={() => setMePerson.mutate(person.id, { onSuccess: onDone })}
            />
          </ListCardItem>
        )}
      />
      {skipButton && <View className="border-t border-border px-5 py-1">{skipButton}</View>}
    </>
  );
}

/** "Which person are you?": pick a person, or add oneself. It fills a Screen that is not scrollable. */
export function MePersonPicker(props: MePersonPickerProps): ReactElement {
  return (
    <QueryState query={usePeople()} className="px-5">
      {(people) => <MePersonList {...props} people={people} />}
    </QueryState>
  );
}

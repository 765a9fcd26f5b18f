import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, FilterPills, ListCardItem, ScreenList, SearchField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { useSearch } from '@/lib/useSearch';
import { formatRelativeDay } from '@/utils/calendarDate';
import { getPersonSearchText } from '@/utils/personName';
import { capitalize } from '@/utils/text';

import { PersonRow } from './PersonRow';
import { useDaysUntilBirthdays, type DaysUntilBirthdays } from './useDaysUntilBirthdays';

const FILTERS = ['all', 'soon', 'remembered'] as const;
type Filter = (typeof FILTERS)[number];

function groupPeople(people: Person[], daysUntil: DaysUntilBirthdays): Record<Filter, Person[]> {
  const getDayCount = (person: Person): number => daysUntil.get(person.id) ?? 0;
  return {
    all: people,
    soon: people
      .filter((person) => daysUntil.has(person.id))
      .sort((first, second) => getDayCount(first) - getDayCount(second)),
    remembered: people.filter((person) => person.is_deceased),
  };
}

type PeopleListProps = { people: Person[]; onRefresh: () => Promise<unknown> };

export function PeopleList({ people, onRefresh }: PeopleListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const daysUntil = useDaysUntilBirthdays();
  const matches = useSearch(people, getPersonSearchText, query);
  const groups = useMemo(() => groupPeople(matches, daysUntil), [matches, daysUntil]);

  // An empty group has no pill, so a filter can never hide the results of a search.
  const filters = FILTERS.filter((filter) => groups[filter].length > 0);
  const activeFilter = filters.includes(selectedFilter) ? selectedFilter : 'all';
  const visiblePeople = groups[activeFilter];

  function renderPerson({ item, index }: { item: Person; index: number }): ReactElement {
    const dayCount = daysUntil.get(item.id);
    const countdown = dayCount === undefined ? undefined : formatRelativeDay(dayCount, t);
    return (
      <ListCardItem index={index} count={visiblePeople.length}>
        <PersonRow
          person={item}
          badge={countdown && capitalize(countdown)}
          onPress={() => router.push(`/person/${item.id}`)}
        />
      </ListCardItem>
    );
  }

  return (
    <>
      <View className="gap-3 px-5 pb-2 pt-1.5">
        <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
        {filters.length > 1 && (
          <FilterPills
            value={activeFilter}
            onChange={setSelectedFilter}
            options={filters.map((filter) => ({
              value: filter,
              label: t(`people.filters.${filter}`),
              count: groups[filter].length,
            }))}
          />
        )}
      </View>
      <ScreenList
        // A new list starts at its top.
        key={`${activeFilter} ${query === ''}`}
        data={visiblePeople}
        keyExtractor={(person) => person.id}
        renderItem={renderPerson}
        onRefresh={onRefresh}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('people.noMatches.title')}
            message={t('people.noMatches.message')}
            action={{
              label: t('people.add'),
              onPress: () => router.push({ pathname: '/person/new', params: { name: query } }),
            }}
          />
        }
      />
    </>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AskInTimeCard } from '@/components/questions/AskInTimeCard';
import { EmptyState, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { MAX_STORY_SEARCH_LENGTH } from '@/constants/storyLimits';
import { useTranslation } from '@/lib/i18n';
import { usePeople } from '@/lib/queries/people';
import { useStories } from '@/lib/queries/stories';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { StoryKind } from '@/services/api';

import { ChronicleFilters } from './ChronicleFilters';
import { ChronicleHeader } from './ChronicleHeader';
import { DraftList } from './DraftList';
import { StoryFeed } from './StoryFeed';

const SEARCH_DELAY_MS = 250;

function setPersonFilter(personId = ''): void {
  router.setParams({ personId });
}

function NewsletterLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="newspaper-outline"
        tint="holiday"
        title={t('newsletters.title')}
        subtitle={t('stories.newsletterHint')}
        onPress={() => router.push('/newsletters')}
      />
    </ListCard>
  );
}

export function ChronicleScreen({ personId }: { personId?: string }): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<StoryKind>();
  const [searchText, setSearchText] = useState<string | null>(null);
  const typedSearch = searchText?.trim().slice(0, MAX_STORY_SEARCH_LENGTH);
  const search = useDebouncedValue(typedSearch || undefined, SEARCH_DELAY_MS);
  // The parameter can outlive its person, or belong to the previous circle.
  const person = usePeople().data?.find(({ id }) => id === personId);
  const query = useStories({ personId: person?.id, kind, search });
  const isFiltered = Boolean(person || kind || search);
  const matchCount = isFiltered ? query.data?.totalCount : undefined;
  const hasNoStories = query.data?.stories.length === 0;

  function openEditor(): void {
    router.push({ pathname: '/story/new', params: { personId: person?.id } });
  }

  function clearFilters(): void {
    setKind(undefined);
    setSearchText(null);
    setPersonFilter();
  }

  const listHeader = (
    <View className="gap-3 pb-3">
      {(isFiltered || !hasNoStories) && (
        <ChronicleFilters
          person={person}
          kind={kind}
          onPersonChange={setPersonFilter}
          onKindChange={setKind}
        />
      )}
      {!isFiltered && <DraftList />}
      {!isFiltered && query.data && !hasNoStories && <AskInTimeCard />}
      {matchCount ? (
        <Text variant="label" aria-live="polite" className="px-1">
          {t('stories.filters.resultCount', { count: matchCount })}
        </Text>
      ) : null}
    </View>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      tint="neutral"
      title={t('stories.noMatches.title')}
      message={t('stories.noMatches.message')}
      action={{ label: t('stories.noMatches.action'), onPress: clearFilters }}
    />
  ) : (
    <View className="gap-3">
      <EmptyState
        icon="book-outline"
        tint="anniversary"
        title={t('stories.empty.title')}
        message={t('stories.empty.message')}
        action={{ label: t('stories.empty.action'), onPress: openEditor }}
      />
      <AskInTimeCard />
      <NewsletterLink />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ChronicleHeader
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onWrite={openEditor}
        />
      }
    >
      <StoryFeed
        query={query}
        header={listHeader}
        emptyState={emptyState}
        afterFirstStory={isFiltered ? undefined : <NewsletterLink />}
      />
    </Screen>
  );
}

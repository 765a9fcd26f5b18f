import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CircleHeader } from '@/components/circles/CircleHeader';
import { FirstSteps } from '@/components/people/FirstSteps';
import { AskInTimeCard } from '@/components/questions/AskInTimeCard';
import { NoChannelBanner } from '@/components/settings/NoChannelBanner';
import { RecentStories } from '@/components/stories/StoryPreviews';
import {
  EmptyState,
  FloatingButton,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
  useSheet,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';
import { useUpcomingOccurrences } from '@/lib/queries/occurrences';
import { usePeople } from '@/lib/queries/people';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';
import { useToday } from '@/lib/useToday';
import { formatWeekdayAndDate } from '@/utils/calendarDate';

import { AddSheet } from './AddSheet';
import { Agenda } from './Agenda';

function HomeHeader(): ReactElement {
  const { t, locale } = useTranslation();
  const today = useToday();
  const [firstName] = (useCurrentUser().display_name ?? '').split(' ');
  return (
    <CircleHeader
      title={t('home.greeting', { name: firstName })}
      subtitle={formatWeekdayAndDate(today, locale)}
      action={
        <IconButton
          icon="calendar-outline"
          label={t('home.calendar')}
          onPress={() => router.push('/dates')}
        />
      }
    />
  );
}

function AgendaSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-24" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-28 flex-1" />
        <Skeleton className="h-28 flex-1" />
      </View>
      <Skeleton className="my-2 h-6 w-40" />
      <SkeletonList rowCount={3} />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const occurrencesQuery = useUpcomingOccurrences();
  const { data: people } = usePeople();
  const refreshCircle = useRefreshCircle();
  const addSheet = useSheet();
  // Public holidays have no event, and do not count as something that the circle has added.
  const hasNoDates = occurrencesQuery.data?.every(({ event_id }) => event_id === null) ?? false;
  const isCircleEmpty = hasNoDates && people?.length === 0;

  return (
    <Screen
      onRefresh={refreshCircle}
      floatingButton={
        !isCircleEmpty && <FloatingButton label={t('home.add.open')} onPress={addSheet.open} />
      }
    >
      <HomeHeader />
      <NoChannelBanner />
      {isCircleEmpty ? (
        <EmptyState title={t('home.empty.title')} message={t('home.empty.message')}>
          <FirstSteps />
        </EmptyState>
      ) : (
        <QueryState query={occurrencesQuery} skeleton={<AgendaSkeleton />}>
          {(occurrences) => (
            <>
              <Agenda occurrences={occurrences} />
              <AskInTimeCard />
              <RecentStories />
            </>
          )}
        </QueryState>
      )}
      <AddSheet sheet={addSheet} />
    </Screen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getOccurrenceKey, OccurrenceRow } from '@/components/dates/OccurrenceRow';
import { Button, ListCard, ListRow, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Occurrence } from '@/lib/queries/occurrences';

/** Keeps the sections below within reach in a large circle. */
const COLLAPSED_ROW_COUNT = 8;

/** Occurrences of one day share a block of the card, with separators only between days. */
function DayGroups({ occurrences }: { occurrences: Occurrence[] }): ReactElement {
  const dates = [...new Set(occurrences.map(({ date }) => date))];
  return (
    <ListCard>
      {dates.map((date) => (
        <View key={date}>
          {occurrences
            .filter((occurrence) => occurrence.date === date)
            .map((occurrence) => (
              <OccurrenceRow
                key={getOccurrenceKey(occurrence)}
                occurrence={occurrence}
                variant="dated"
              />
            ))}
        </View>
      ))}
    </ListCard>
  );
}

export function AgendaList({ occurrences }: { occurrences: Occurrence[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOccurrences = isExpanded ? occurrences : occurrences.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = occurrences.length - visibleOccurrences.length;

  return (
    <Section
      title={t('home.agenda.title')}
      action={{ label: t('home.agenda.allDates'), onPress: () => router.push('/dates') }}
    >
      {occurrences.length > 0 ? (
        <DayGroups occurrences={visibleOccurrences} />
      ) : (
        <ListCard>
          <ListRow
            icon="sunny-outline"
            title={t('home.agenda.emptyTitle')}
            subtitle={t('home.agenda.emptyMessage')}
            onPress={() => router.push('/date/new')}
          />
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('home.agenda.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  FilterPills,
  IconButton,
  QueryState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useUpcomingOccurrences } from '@/lib/queries/occurrences';

import { DateList, openNewDate } from './DateList';
import { DATE_FILTERS, YEAR_DAY_COUNT, type DateFilter } from './dateListItems';

export function DatesScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<DateFilter>('all');
  const query = useUpcomingOccurrences(YEAR_DAY_COUNT);

  const header = (
    <View className="gap-3.5 pb-1">
      <ScreenHeader
        title={t('dates.title')}
        action={
          <IconButton icon="add" label={t('dates.add')} onPress={() => openNewDate(filter)} />
        }
      />
      <FilterPills
        options={DATE_FILTERS.map((value) => ({ value, label: t(`dates.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <QueryState
        query={query}
        className="px-5 pt-1"
        skeleton={
          <>
            <Skeleton className="h-[300px] rounded-3xl" />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(occurrences) => <DateList filter={filter} occurrences={occurrences} />}
      </QueryState>
    </Screen>
  );
}

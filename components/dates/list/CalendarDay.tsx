import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text, Touchable } from '@/components/ui';
import { fillClassNames } from '@/components/ui/tints';
import { useTranslation } from '@/lib/i18n';
import type { Occurrence } from '@/lib/queries/occurrences';
import { formatWeekdayAndDate, type CalendarDate } from '@/utils/calendarDate';
import { mergeClassNames } from '@/utils/classNames';
import { joinLabelParts } from '@/utils/text';

import { getOccurrenceAppearance } from '../dateKinds';

const MAX_DOT_COUNT = 3;

type CalendarState = {
  selectedDate: CalendarDate;
  today: CalendarDate;
  occurrencesByDate: Map<CalendarDate, Occurrence[]>;
  onSelect: (date: CalendarDate) => void;
};

/** react-native-calendars renders the days and passes them no props of ours. */
export const CalendarContext = createContext<CalendarState | null>(null);

export function CalendarDay({ date: day }: { date?: DateData }): ReactElement | null {
  const { t, locale } = useTranslation();
  const calendar = use(CalendarContext);
  if (!calendar || !day) {
    return null;
  }
  const date = day.dateString;
  const occurrences = calendar.occurrencesByDate.get(date) ?? [];
  const isSelected = date === calendar.selectedDate;
  const isToday = date === calendar.today;
  const first = occurrences.at(0);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabelParts([
        formatWeekdayAndDate(date, locale),
        isToday && t('ui.relativeDay.today'),
        first && t('dates.calendar.dateCount', { count: occurrences.length }),
      ])}
      onPress={() => calendar.onSelect(date)}
      className="h-11 w-full items-center justify-center"
    >
      <View
        className={mergeClassNames(
          'h-[38px] w-[38px] items-center justify-center rounded-full',
          first && fillClassNames[getOccurrenceAppearance(first).tint],
          isToday && 'border-2 border-primary',
          isSelected && 'bg-primary',
        )}
      >
        <Text
          variant={isSelected || isToday ? 'strong' : 'body'}
          maxFontSizeMultiplier={1.3}
          className={mergeClassNames(isSelected && 'text-on-primary')}
        >
          {day.day}
        </Text>
      </View>
      {/* The dots mark a day for those who cannot tell the pale tints apart. */}
      <View className="absolute bottom-2 flex-row gap-0.5">
        {occurrences.slice(0, MAX_DOT_COUNT).map((_occurrence, index) => (
          <View
            key={index}
            className={mergeClassNames(
              'h-[3px] w-[3px] rounded-full',
              isSelected ? 'bg-on-primary' : 'bg-text',
            )}
          />
        ))}
      </View>
    </Touchable>
  );
}

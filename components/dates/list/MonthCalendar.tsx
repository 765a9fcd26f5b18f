import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Card, IconButton, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Occurrence } from '@/lib/queries/occurrences';
import { useToday } from '@/lib/useToday';
import { formatCalendarDate, type CalendarDate } from '@/utils/calendarDate';
import { mergeClassNames } from '@/utils/classNames';
import { getFirstDayOfMonth } from '@/utils/dateRange';
import { formatWeekday, WEEKDAYS } from '@/utils/rule';
import { capitalize } from '@/utils/text';

import { CalendarContext, CalendarDay } from './CalendarDay';
import { groupOccurrences } from './dateListItems';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };
/** Seven 44 pt columns, with the card's padding and border and the screen's gutters. */
const MIN_WIDTH_WITH_GUTTERS = 358;

/** Returns the device's first day of the week, where 0 is Sunday. */
function getFirstDayOfWeek(): number {
  const [{ firstWeekday }] = getCalendars();
  return firstWeekday === null ? 1 : firstWeekday - 1;
}

function WeekdayHeader(): ReactElement {
  const { locale } = useTranslation();
  const firstDay = getFirstDayOfWeek();
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAYS.map((column) => (
        <Text
          key={column}
          variant="caption"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {capitalize(formatWeekday(firstDay + column - 1, locale, 'dd'))}
        </Text>
      ))}
    </View>
  );
}

type MonthCalendarProps = {
  /** Its month is the one shown. */
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  occurrences: Occurrence[];
};

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { selectedDate, onSelect, occurrences } = props;
  const { t, locale } = useTranslation();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS;
  const firstDay = getFirstDayOfWeek();
  const month = getFirstDayOfMonth(selectedDate);
  const monthName = capitalize(formatCalendarDate(month, 'MMMM YYYY', locale));
  const occurrencesByDate = groupOccurrences(occurrences, ({ date }) => date);

  function showMonth(monthOffset: number): void {
    const newMonth = getFirstDayOfMonth(month, monthOffset);
    onSelect(newMonth === getFirstDayOfMonth(today) ? today : newMonth);
  }

  return (
    <Card className={mergeClassNames('px-1 pb-2 pt-1', isNarrow && '-mx-[15px] px-0')}>
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon="chevron-back"
          color="primary"
          label={t('dates.calendar.previousMonth')}
          onPress={() => showMonth(-1)}
        />
        <Text variant="name" role="heading" aria-live="polite" className="flex-1 text-center">
          {monthName}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          color="primary"
          label={t('dates.calendar.nextMonth')}
          onPress={() => showMonth(1)}
        />
      </View>
      <CalendarContext value={{ selectedDate, today, occurrencesByDate, onSelect }}>
        <View role="radiogroup" aria-label={monthName}>
          {/* Remounted for each month, since on an update it announces the month in English. */}
          <Calendar
            key={month}
            current={month}
            firstDay={firstDay}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={CALENDAR_STYLE}
          />
        </View>
      </CalendarContext>
    </Card>
  );
}

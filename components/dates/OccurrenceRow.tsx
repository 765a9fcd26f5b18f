import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconCircle, ListRow, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Occurrence } from '@/lib/queries/occurrences';
import { formatCalendarDate, formatWeekdayAndDate, type CalendarDate } from '@/utils/calendarDate';
import { capitalize, joinDetails, joinLabelParts } from '@/utils/text';

import { getOccurrenceAppearance } from './dateKinds';

/** A public holiday has no page of its own, so it opens the list of holidays. */
export function openOccurrence({ event_id }: Occurrence): void {
  router.push(event_id ? `/date/${event_id}` : '/holidays');
}

export function getOccurrenceKey({ event_id, date, label }: Occurrence): string {
  return `${date} ${event_id ?? label}`;
}

function formatSubtitle(occurrence: Occurrence, note?: string): string {
  const { kind, is_remembrance: isRemembrance, detail, kinship_label: kinshipLabel } = occurrence;
  // "Leo turns 7" needs no "Birthday" under it when there is something else to say.
  const isDetailRedundant = kind === 'birthday' && !isRemembrance && kinshipLabel && note;
  return capitalize(joinDetails([!isDetailRedundant && detail, kinshipLabel, note]));
}

type DayColumnProps = { date: CalendarDate; captionTemplate?: string };

/** "14" above "Thu". */
export function DayColumn({ date, captionTemplate = 'ddd' }: DayColumnProps): ReactElement {
  const { locale } = useTranslation();
  return (
    <View className="min-w-10 items-center">
      <Text variant="section">{formatCalendarDate(date, 'D', locale)}</Text>
      <Text variant="caption">{formatCalendarDate(date, captionTemplate, locale)}</Text>
    </View>
  );
}

type OccurrenceRowProps = {
  occurrence: Occurrence;
  /** `dated` leads with the day of the month and moves the icon to the end. */
  variant?: 'plain' | 'dated';
  /** Appended to the subtitle: "in 3 days". */
  note?: string;
};

export function OccurrenceRow({
  occurrence,
  variant = 'plain',
  note,
}: OccurrenceRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const { icon, tint } = getOccurrenceAppearance(occurrence);
  const subtitle = formatSubtitle(occurrence, note);
  const isDated = variant === 'dated';

  return (
    <ListRow
      title={occurrence.label}
      subtitle={subtitle}
      aria-label={joinLabelParts([
        occurrence.label,
        subtitle,
        isDated && formatWeekdayAndDate(occurrence.date, locale),
        occurrence.is_muted && t('dates.muted'),
      ])}
      leading={
        isDated ? <DayColumn date={occurrence.date} /> : <IconCircle name={icon} tint={tint} />
      }
      trailing={
        <>
          {occurrence.is_muted && (
            <Icon name="notifications-off-outline" size={16} color="textMuted" />
          )}
          {isDated ? (
            <IconCircle name={icon} tint={tint} size={34} />
          ) : (
            <Icon name="chevron-forward" size={18} />
          )}
        </>
      }
      onPress={() => openOccurrence(occurrence)}
    />
  );
}

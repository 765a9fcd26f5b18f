import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, IconCircle, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DateEvent } from '@/lib/queries/dates';
import { formatOccurrenceLabel } from '@/lib/queries/occurrences';
import { useToday } from '@/lib/useToday';
import { formatRelativeDay, formatWeekdayAndDate, getDaysBetween } from '@/utils/calendarDate';
import { joinDetails } from '@/utils/text';

import { getOccurrenceAppearance } from '../dateKinds';

const MAX_TITLE_VARIANT_LENGTH = 24;

export function DateHero({ event }: { event: DateEvent }): ReactElement {
  const { t, locale } = useTranslation();
  const today = useToday();
  // A cached event may still list an occurrence that has passed.
  const next = event.next_occurrences.find(({ date }) => date >= today);
  const { icon, tint } = getOccurrenceAppearance(next ?? event);
  const title = next ? formatOccurrenceLabel(next) : event.title;

  return (
    <View className="items-center pb-2">
      <IconCircle name={icon} tint={tint} size={88} />
      <Text
        variant={title.length > MAX_TITLE_VARIANT_LENGTH ? 'headline' : 'title'}
        role="heading"
        className="mt-3 max-w-full text-center"
      >
        {title}
      </Text>
      <Text className="text-center text-text-muted">
        {joinDetails([next?.detail ?? t(`dates.kinds.${event.kind}`), next?.kinship_label])}
      </Text>
      {next && (
        <Badge
          tint={tint}
          className="mt-3"
          label={joinDetails([
            formatWeekdayAndDate(next.date, locale),
            formatRelativeDay(getDaysBetween(today, next.date), t),
          ])}
        />
      )}
    </View>
  );
}

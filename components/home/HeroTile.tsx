import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getOccurrenceAppearance } from '@/components/dates/dateKinds';
import { openOccurrence } from '@/components/dates/OccurrenceRow';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Card, Icon, IconCircle, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Occurrence } from '@/lib/queries/occurrences';
import { usePeople } from '@/lib/queries/people';
import { useIsLargeText } from '@/lib/useIsLargeText';
import { useToday } from '@/lib/useToday';
import { formatRelativeDay, getDaysBetween } from '@/utils/calendarDate';
import { joinDetails, joinLabelParts } from '@/utils/text';

/** Below this screen width the text needs the room of the trailing icon. */
const MIN_WIDTH_FOR_ICON = 360;

/** A birthday opens its person, whose page has Call and Message. */
export function HeroTile({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: people } = usePeople();
  const isLargeText = useIsLargeText();
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON && !isLargeText;
  const avatarSize = isWide ? 64 : 48;
  const { icon, tint } = getOccurrenceAppearance(occurrence);
  const { kind, person_id, kinship_label, label, detail, date } = occurrence;
  const person = kind === 'birthday' ? people?.find(({ id }) => id === person_id) : undefined;
  const relative = kinship_label && t('people.person.yourRelative', { label: kinship_label });
  const eyebrow = joinDetails([
    formatRelativeDay(getDaysBetween(today, date), t),
    (person && relative) || detail,
  ]);

  return (
    <Card
      tint={tint}
      aria-label={joinLabelParts([eyebrow, label])}
      onPress={() => (person ? router.push(`/person/${person.id}`) : openOccurrence(occurrence))}
      className={isLargeText ? 'gap-2' : 'flex-row items-center gap-3.5'}
    >
      {person ? (
        <PersonAvatar person={person} size={avatarSize} tint="surface" />
      ) : (
        <IconCircle name={icon} size={avatarSize} tint="surface" />
      )}
      <View className={isLargeText ? 'gap-1' : 'flex-1 gap-1'}>
        <Text variant="label">{eyebrow}</Text>
        <Text variant="section" numberOfLines={3}>
          {label}
        </Text>
      </View>
      {isWide && <Icon name={person ? icon : 'chevron-forward'} size={person ? 26 : 18} />}
    </Card>
  );
}

import type { IconName } from '@/components/ui';
import type { Tint } from '@/constants/palette';
import type { PersonDateKind } from '@/lib/queries/dates';
import type { DateKind } from '@/services/api';

type Appearance = { icon: IconName; tint: Tint };

export const appearanceByKind: Record<DateKind, Appearance> = {
  birthday: { icon: 'gift-outline', tint: 'birthday' },
  anniversary: { icon: 'heart-outline', tint: 'anniversary' },
  holiday: { icon: 'sparkles-outline', tint: 'holiday' },
  event: { icon: 'time-outline', tint: 'event' },
  remembrance: { icon: 'flower-outline', tint: 'neutral' },
};

/** The birthday of someone who has died looks like a remembrance day, not like a party. */
export function getOccurrenceAppearance(occurrence: {
  kind: DateKind;
  is_remembrance?: boolean;
}): Appearance {
  return appearanceByKind[occurrence.is_remembrance ? 'remembrance' : occurrence.kind];
}

/** The server derives these kinds from a person's birth and death. */
export function isPersonDateKind(kind: DateKind): kind is PersonDateKind {
  return kind === 'birthday' || kind === 'remembrance';
}

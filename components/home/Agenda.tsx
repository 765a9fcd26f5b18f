import type { ReactElement } from 'react';

import { getOccurrenceAppearance } from '@/components/dates/dateKinds';
import { getOccurrenceKey, openOccurrence } from '@/components/dates/OccurrenceRow';
import { Tile, TileRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Occurrence } from '@/lib/queries/occurrences';
import { useToday } from '@/lib/useToday';
import { formatRelativeDay, getDaysBetween } from '@/utils/calendarDate';
import { buildHomeAgenda } from '@/utils/homeAgenda';
import { capitalize } from '@/utils/text';

import { AgendaList } from './AgendaList';
import { HeroTile } from './HeroTile';

export function Agenda({ occurrences }: { occurrences: Occurrence[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { heroes, tiles, rows } = buildHomeAgenda(occurrences, today);
  return (
    <>
      {heroes.map((occurrence) => (
        <HeroTile key={getOccurrenceKey(occurrence)} occurrence={occurrence} />
      ))}
      {tiles.length > 0 && (
        <TileRow>
          {tiles.map((occurrence) => (
            <Tile
              key={getOccurrenceKey(occurrence)}
              {...getOccurrenceAppearance(occurrence)}
              title={occurrence.label}
              subtitle={capitalize(formatRelativeDay(getDaysBetween(today, occurrence.date), t))}
              onPress={() => openOccurrence(occurrence)}
            />
          ))}
        </TileRow>
      )}
      <AgendaList occurrences={rows} />
    </>
  );
}

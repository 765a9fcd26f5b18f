import type { ReactElement } from 'react';

import { NoChannelBanner } from '@/components/settings/NoChannelBanner';
import { ListCard, ListRow, Section, SwitchRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSetDateMute, type DateEvent } from '@/lib/queries/dates';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { formatOffset } from '@/utils/reminderOffsets';
import { capitalize } from '@/utils/text';

export function DateReminders({ event }: { event: DateEvent }): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const setMute = useSetDateMute(event.id);
  const isOwnBirthday = event.kind === 'birthday' && event.person_id === circle.me_person_id;
  const hasReminders = event.offsets_days.length > 0;
  const offsets = event.offsets_days.map((offset) => formatOffset(offset, t).toLowerCase());
  const audience = t(isOwnBirthday ? 'dates.detail.ownBirthday' : 'dates.detail.everyone');

  return (
    <Section title={t('dates.detail.reminders')} variant="label">
      <ListCard>
        <ListRow
          icon="notifications-outline"
          tint="birthday"
          title={hasReminders ? capitalize(offsets.join(', ')) : t('dates.detail.noReminders')}
          subtitle={hasReminders ? audience : undefined}
        />
        {hasReminders && !isOwnBirthday && (
          <SwitchRow
            icon="notifications-off-outline"
            tint="neutral"
            title={t('dates.detail.mute')}
            subtitle={t('dates.detail.muteHint')}
            value={setMute.isPending ? setMute.variables === true : event.is_muted}
            onChange={(isMuted) => setMute.mutate(isMuted)}
          />
        )}
      </ListCard>
      {hasReminders && !isOwnBirthday && !event.is_muted && <NoChannelBanner />}
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { PersonQueryState } from '@/components/people/PersonQueryState';
import { PersonRow } from '@/components/people/PersonRow';
import { ListCard, NotAllowedState, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DateEvent } from '@/lib/queries/dates';

import { DateEventQueryState } from '../DateEventQueryState';
import { isPersonDateKind } from '../dateKinds';
import { EventForm } from './EventForm';
import { KindField } from './KindField';
import { PersonDateForm } from './PersonDateForm';
import { EVENT_KINDS, useEventForm } from './useEventForm';

function EditEventForm({ event }: { event: DateEvent }): ReactElement {
  const form = useEventForm(event);
  const { field } = useController({ control: form.control, name: 'kind' });
  return (
    <EventForm
      form={form}
      event={event}
      kindField={<KindField kinds={EVENT_KINDS} value={field.value} onChange={field.onChange} />}
    />
  );
}

function DateEditor({ event }: { event: DateEvent }): ReactElement {
  const { t } = useTranslation();
  const { kind, person_id: personId } = event;

  if (!event.can_edit) {
    return (
      <Screen header={<ScreenHeader navigation="close" />}>
        <NotAllowedState message={t('dates.detail.readOnly')} />
      </Screen>
    );
  }
  if (!isPersonDateKind(kind) || !personId) {
    return <EditEventForm event={event} />;
  }
  return (
    <PersonQueryState personId={personId}>
      {(person) => (
        <PersonDateForm
          title={t(`dates.kinds.${kind}`)}
          kind={kind}
          person={person}
          event={event}
          isOverEventScreen
        >
          <ListCard>
            <PersonRow person={person} />
          </ListCard>
        </PersonDateForm>
      )}
    </PersonQueryState>
  );
}

export function EditDateScreen({ eventId }: { eventId: string }): ReactElement {
  return (
    <DateEventQueryState eventId={eventId}>
      {(event) => <DateEditor event={event} />}
    </DateEventQueryState>
  );
}

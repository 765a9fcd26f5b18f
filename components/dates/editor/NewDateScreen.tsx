import { useState, type ReactElement } from 'react';

import type { CalendarDate } from '@/utils/calendarDate';

import { EventForm } from './EventForm';
import { KindField } from './KindField';
import { NewBirthdayForm } from './NewBirthdayForm';
import { EVENT_KINDS, useEventForm } from './useEventForm';

const KINDS = ['birthday', ...EVENT_KINDS] as const;

export type NewDateParams = {
  kind?: string;
  personId?: string;
  relationId?: string;
  /** Starts a one-time event on this day. */
  date?: CalendarDate;
};

export function NewDateScreen({
  personId,
  relationId,
  date,
  ...params
}: NewDateParams): ReactElement {
  const initialKind = KINDS.find((kind) => kind === params.kind) ?? 'event';
  const [kind, setKind] = useState(initialKind);
  // Owned here, so that what was typed survives a look at the birthday form.
  const form = useEventForm({
    kind: initialKind,
    person_id: personId,
    relation_id: relationId,
    rule_type: date ? 'one_time' : 'fixed',
    rule: { date },
  });

  function changeKind(newKind: (typeof KINDS)[number]): void {
    setKind(newKind);
    if (newKind !== 'birthday') {
      form.setValue('kind', newKind);
    }
  }

  const kindField = <KindField kinds={KINDS} value={kind} onChange={changeKind} />;
  return kind === 'birthday' ? (
    <NewBirthdayForm kindField={kindField} initialPersonId={personId} />
  ) : (
    <EventForm form={form} kindField={kindField} />
  );
}

import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/lib/i18n';
import type { CalendarDate } from '@/utils/calendarDate';
import type { RuleType } from '@/utils/rule';

import { EventForm } from './EventForm';
import { KindField } from './KindField';
import { NewBirthdayForm } from './NewBirthdayForm';
import { EVENT_KINDS, useEventForm } from './useEventForm';

const KINDS = ['birthday', ...EVENT_KINDS] as const;

type Kind = (typeof KINDS)[number];

function getDefaultRuleType(kind: Kind): RuleType {
  return kind === 'event' ? 'one_time' : 'fixed';
}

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
  const { locale } = useTranslation();
  const initialKind = KINDS.find((kind) => kind === params.kind) ?? 'event';
  const [kind, setKind] = useState(initialKind);
  // Owned here, so that what was typed survives a look at the birthday form.
  const form = useEventForm({
    kind: initialKind,
    person_id: personId,
    relation_id: relationId,
    rule_type: getDefaultRuleType(initialKind),
    rule: { date, church: locale === 'ru' ? 'orthodox' : 'western' },
  });

  function changeKind(newKind: Kind): void {
    setKind(newKind);
    const rule = form.getValues('rule');
    const isRuleUntouched = rule.type === getDefaultRuleType(kind) && !rule.date && !rule.month;
    if (isRuleUntouched) {
      form.setValue('rule', { ...rule, type: getDefaultRuleType(newKind) });
    }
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

import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { SelectField, type Option } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { getPersonName } from '@/utils/personName';
import { joinDetails } from '@/utils/text';

import { useCouples, type Couple } from '../useCouples';
import type { EventFormState } from './useEventForm';

const NO_COUPLE = '';
const MAX_COUPLES_WITHOUT_SEARCH = 8;

function hasAnniversary({ isDivorced, partners }: Couple): boolean {
  return !isDivorced && !partners.some((partner) => partner.is_deceased);
}

function toCoupleOption({ relationId, name, partners }: Couple): Option<string> {
  return {
    value: relationId,
    label: name,
    description: joinDetails(partners.map(getPersonName)),
    icon: 'heart-outline',
    tint: 'anniversary',
  };
}

/** Renders nothing in a circle without couples. */
export function CoupleField({ form }: { form: EventFormState }): ReactElement | null {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'relation_id' });
  const couples = useCouples().filter(
    (couple) => hasAnniversary(couple) || couple.relationId === field.value,
  );
  const selectedName = couples.find(({ relationId }) => relationId === field.value)?.name;

  // An effect, because the couple that a link preselects loads after the form.
  useEffect(() => {
    if (selectedName && !form.getValues('title')) {
      form.setValue('title', selectedName, { shouldValidate: form.formState.isSubmitted });
    }
  }, [form, selectedName, field.value]);

  function changeCouple(relationId: string): void {
    // A title that came from the previous couple gives way to the next one's.
    if (form.getValues('title') === selectedName && relationId !== field.value) {
      form.setValue('title', '');
    }
    field.onChange(relationId || null);
  }

  if (couples.length === 0) {
    return null;
  }
  return (
    <SelectField
      label={t('dates.editor.couple')}
      hint={field.value ? t('dates.editor.coupleHint') : undefined}
      error={fieldState.error?.message}
      options={[
        { value: NO_COUPLE, label: t('dates.editor.noCouple') },
        ...couples.map(toCoupleOption),
      ]}
      isSearchable={couples.length > MAX_COUPLES_WITHOUT_SEARCH}
      value={field.value ?? NO_COUPLE}
      onChange={changeCouple}
    />
  );
}

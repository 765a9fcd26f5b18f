import type { ReactElement } from 'react';

import { PersonPicker } from '@/components/people/PersonPicker';
import { FilterPills, Pill, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import type { StoryKind } from '@/services/api';
import { getPersonShortName } from '@/utils/personName';
import { storyKinds } from '@/utils/storyForm';

const KIND_FILTERS = ['all', ...storyKinds] as const;

type ChronicleFiltersProps = {
  person?: Person;
  kind?: StoryKind;
  onPersonChange: (personId?: string) => void;
  onKindChange: (kind?: StoryKind) => void;
};

export function ChronicleFilters({
  person,
  kind,
  onPersonChange,
  onKindChange,
}: ChronicleFiltersProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const personPill = person ? (
    <Pill
      icon="close"
      isSelected
      label={getPersonShortName(person)}
      aria-label={t('stories.filters.clearPerson', { name: getPersonShortName(person) })}
      onPress={() => onPersonChange()}
    />
  ) : (
    <Pill icon="person-outline" label={t('stories.filters.person')} onPress={sheet.open} />
  );
  return (
    <>
      <FilterPills
        leading={personPill}
        options={KIND_FILTERS.map((value) => ({ value, label: t(`stories.filters.${value}`) }))}
        value={kind ?? 'all'}
        onChange={(value) => onKindChange(value === 'all' ? undefined : value)}
      />
      <PersonPicker
        sheet={sheet}
        title={t('stories.filters.personTitle')}
        onSelect={({ id }) => onPersonChange(id)}
      />
    </>
  );
}

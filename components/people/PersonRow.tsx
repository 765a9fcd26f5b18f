import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { useToday } from '@/lib/useToday';
import { getPersonName } from '@/utils/personName';

import { describePerson } from './describePerson';
import { PersonAvatar } from './PersonAvatar';

type PersonRowProps = Partial<ListRowProps> & { person: Person };

/** The subtitle defaults to the kinship label and age. */
export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListRow
      title={getPersonName(person)}
      titleVariant="name"
      subtitle={describePerson(person, today, t)}
      leading={<PersonAvatar person={person} />}
      {...rowProps}
    />
  );
}

import { useMemo } from 'react';

import { useTranslation } from '@/lib/i18n';
import { usePeople, type Person } from '@/lib/queries/people';
import { useRelations } from '@/lib/queries/relations';
import { getPersonShortName } from '@/utils/personName';

export type Couple = {
  relationId: string;
  /** "Helen & David" */
  name: string;
  partners: [Person, Person];
  isDivorced: boolean;
};

/** The circle's partner relations. Empty until both people and relations are loaded. */
export function useCouples(): Couple[] {
  const { t } = useTranslation();
  const { data: people } = usePeople();
  const { data: relations } = useRelations();

  return useMemo(() => {
    const peopleById = new Map(people?.map((person) => [person.id, person]));
    return (relations ?? []).flatMap((relation): Couple[] => {
      const first = peopleById.get(relation.from_person);
      const second = peopleById.get(relation.to_person);
      if (relation.type !== 'partner' || !first || !second) {
        return [];
      }
      const name = t('dates.editor.coupleName', {
        first: getPersonShortName(first),
        second: getPersonShortName(second),
      });
      const isDivorced = relation.qualifier === 'divorced';
      return [{ relationId: relation.id, name, partners: [first, second], isDivorced }];
    });
  }, [people, relations, t]);
}

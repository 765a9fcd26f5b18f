import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDateEvents } from '@/lib/queries/dates';
import type { Person } from '@/lib/queries/people';
import { getPersonShortName } from '@/utils/personName';

import type { FamilyMember } from './familyMembers';

type AnniversaryOfferProps = { person: Person; members: FamilyMember[] };

/** Offers a wedding anniversary to a living married couple that has none. */
export function AnniversaryOffer({ person, members }: AnniversaryOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: events } = useDateEvents({ kind: ['anniversary'] });
  const spouse = members.find(
    (member) => member.relation?.qualifier === 'married' && !member.person.is_deceased,
  );
  const relationId = spouse?.relation?.id;
  const hasAnniversary = events?.some((event) => event.relation_id === relationId);
  if (!spouse || !events || hasAnniversary || person.is_deceased) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="heart-outline"
        tint="anniversary"
        title={t('relations.family.addAnniversary')}
        subtitle={t('relations.couple', {
          first: getPersonShortName(person),
          second: getPersonShortName(spouse.person),
        })}
        onPress={() => router.push(`/date/new?kind=anniversary&relationId=${relationId}`)}
      />
    </ListCard>
  );
}

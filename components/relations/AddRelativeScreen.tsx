import type { ReactElement } from 'react';

import { PersonQueryState } from '@/components/people/PersonQueryState';
import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useFamily } from '@/lib/queries/relations';

import { RelativeForm } from './RelativeForm';
import { relativeRoles } from './relativeRoles';

type AddRelativeScreenProps = { personId: string; role?: string };

export function AddRelativeScreen({ personId, role }: AddRelativeScreenProps): ReactElement {
  const familyQuery = useFamily();
  const initialRole = relativeRoles.find((candidate) => candidate === role);
  return (
    <PersonQueryState personId={personId}>
      {(person) => (
        <QueryState
          query={familyQuery}
          renderFallback={(state) => <Screen header={<ScreenHeader />}>{state}</Screen>}
        >
          {(family) => <RelativeForm family={family} person={person} initialRole={initialRole} />}
        </QueryState>
      )}
    </PersonQueryState>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar, ListCard, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/lib/queries/me';

export function ProfileCard(): ReactElement {
  const user = useCurrentUser();
  const name = user.display_name ?? user.email;
  return (
    <ListCard>
      <ListRow
        title={name}
        titleVariant="name"
        subtitle={user.email}
        leading={<Avatar id={user.id} name={name} />}
        onPress={() => router.push('/profile')}
      />
    </ListCard>
  );
}

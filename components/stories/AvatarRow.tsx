import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Text } from '@/components/ui';
import type { Person } from '@/lib/queries/people';

const MAX_AVATAR_COUNT = 3;

export function AvatarRow({ people }: { people: Person[] }): ReactElement {
  const hiddenCount = people.length - MAX_AVATAR_COUNT;
  return (
    <View aria-hidden className="flex-row items-center gap-1">
      {people.slice(0, MAX_AVATAR_COUNT).map((person) => (
        <PersonAvatar key={person.id} person={person} size={30} />
      ))}
      {hiddenCount > 0 && <Text variant="secondary">+{hiddenCount}</Text>}
    </View>
  );
}

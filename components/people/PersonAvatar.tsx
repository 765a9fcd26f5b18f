import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui';
import { getPersonName, type PersonNames } from '@/utils/personName';

export type AvatarPerson = PersonNames & { id: string; photo_id?: string | null };

type PersonAvatarProps = Pick<ComponentProps<typeof Avatar>, 'size' | 'tint'> & {
  person: AvatarPerson;
};

export function PersonAvatar({ person, ...props }: PersonAvatarProps): ReactElement {
  return <Avatar id={person.id} name={getPersonName(person)} {...props} />;
}

import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui';
import { usePhotoSource } from '@/lib/usePhotoSource';
import { getPersonName, type PersonNames } from '@/utils/personName';

type AvatarPerson = PersonNames & { id: string; photo_id?: string | null };

type PersonAvatarProps = Pick<ComponentProps<typeof Avatar>, 'size' | 'tint'> & {
  person: AvatarPerson;
};

export function PersonAvatar({ person, ...props }: PersonAvatarProps): ReactElement {
  const source = usePhotoSource(person.photo_id, 'thumbnail');
  return <Avatar id={person.id} name={getPersonName(person)} source={source} {...props} />;
}

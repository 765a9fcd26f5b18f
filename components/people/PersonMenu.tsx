import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuSheet, type MenuItem, type SheetController } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSetMePerson, type Person } from '@/lib/queries/people';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { getPersonName } from '@/utils/personName';

import { usePersonDeletion } from './usePersonDeletion';

type PersonMenuProps = {
  sheet: SheetController;
  person: Person;
  /** Returns `action`, or a function that explains why the viewer may not perform it. */
  guardEdit: (action: () => void) => () => void;
  onEdit: () => void;
};

export function PersonMenu({ sheet, person, guardEdit, onEdit }: PersonMenuProps): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const deletePerson = usePersonDeletion(person);
  const setMePerson = useSetMePerson();

  const linkItem: MenuItem = {
    title: t('people.menu.thisIsMe'),
    subtitle: t('people.menu.thisIsMeHint'),
    icon: 'happy-outline',
    tint: 'birthday',
    onPress: () => setMePerson.mutate(person.id, { successMessage: t('common.saved') }),
  };
  const unlinkItem: MenuItem = {
    title: t('people.menu.thisIsNotMe'),
    icon: 'person-remove-outline',
    tint: 'birthday',
    onPress: () => setMePerson.mutate(null, { successMessage: t('common.saved') }),
  };
  const items: MenuItem[] = [
    { title: t('people.menu.edit'), icon: 'create-outline', onPress: onEdit },
    ...(!circle.me_person_id && !person.is_deceased ? [linkItem] : []),
    ...(person.is_me ? [unlinkItem] : []),
    {
      title: t('people.menu.merge'),
      icon: 'git-merge-outline',
      tint: 'holiday',
      onPress: guardEdit(() => router.push(`/person/${person.id}/merge`)),
    },
    {
      title: t('people.menu.delete'),
      subtitle: t('people.menu.deleteHint'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: guardEdit(deletePerson),
    },
  ];
  return <MenuSheet sheet={sheet} title={getPersonName(person)} items={items} />;
}

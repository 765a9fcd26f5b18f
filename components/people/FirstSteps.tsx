import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard, ListRow, type MenuItem } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';

/** The ways to fill a circle that has no people yet. */
export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const steps: MenuItem[] = [
    {
      title: t('people.add'),
      icon: 'person-add-outline',
      tint: 'birthday',
      onPress: () => router.push('/person/new'),
    },
    {
      title: t('people.importContacts'),
      icon: 'people-outline',
      tint: 'holiday',
      onPress: () => router.push('/import/contacts'),
    },
  ];
  if (circle.type === 'family') {
    steps.push({
      title: t('people.importTree'),
      icon: 'document-text-outline',
      tint: 'neutral',
      onPress: () => router.push('/import/file'),
    });
  }
  if (circle.role === 'owner') {
    steps.push({
      title: t(`people.invite.${circle.type}`),
      icon: 'link-outline',
      tint: 'event',
      onPress: () => router.push('/circle-settings'),
    });
  }
  return (
    <>
      {steps.map((step) => (
        <ListCard key={step.title}>
          <ListRow {...step} />
        </ListCard>
      ))}
    </>
  );
}

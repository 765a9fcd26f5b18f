import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MePersonPicker } from '@/components/tree/MePersonPicker';
import { Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';

function openHome(): void {
  router.dismissTo('/');
}

export function WhichPersonScreen(): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={circle.name} navigation="none" />}>
      <MePersonPicker
        onDone={openHome}
        skipAction={{ label: t('common.skip'), onPress: openHome }}
      />
    </Screen>
  );
}

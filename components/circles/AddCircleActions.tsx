import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function AddCircleActions({
  onNavigate,
}: {
  onNavigate: (href: Href) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Button label={t('circles.create')} icon="add" onPress={() => onNavigate('/new-circle')} />
      <Button label={t('auth.haveInvite')} variant="text" onPress={() => onNavigate('/join')} />
    </View>
  );
}

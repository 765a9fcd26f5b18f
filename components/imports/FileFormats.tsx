import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconCircle, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

const FORMATS = [
  { key: 'gedcom', icon: 'leaf-outline', tint: 'event' },
  { key: 'csv', icon: 'grid-outline', tint: 'holiday' },
] as const;

export function FileFormats(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text className="text-text-muted">{t('imports.file.introduction')}</Text>
      {FORMATS.map(({ key, icon, tint }) => (
        <Card key={key} tint={tint} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconCircle name={icon} tint="surface" />
            <Text variant="name" role="heading" className="flex-1">
              {t(`imports.file.${key}.title`)}
            </Text>
          </View>
          <Text variant="secondary">{t(`imports.file.${key}.description`)}</Text>
        </Card>
      ))}
    </>
  );
}

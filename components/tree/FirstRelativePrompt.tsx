import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openAddRelative } from '@/components/relations/relativeRoles';
import { RoleGrid } from '@/components/relations/RoleGrid';
import { Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function FirstRelativePrompt({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 px-5 pb-4 pt-2">
      <Text variant="section" role="heading" maxFontSizeMultiplier={1.3} className="text-center">
        {t('tree.firstRelative')}
      </Text>
      <RoleGrid onPress={(role) => openAddRelative(personId, role)} />
    </View>
  );
}

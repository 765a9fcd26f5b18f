import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';

import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';

type ScreenHeaderProps = {
  title?: string;
  navigation?: 'back' | 'close' | 'none';
  onBack?: () => void;
  action?: ReactNode;
};

/** The header of a screen that is pushed over the tabs. */
export function ScreenHeader({
  title = '',
  navigation = 'back',
  onBack = goBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const buttonCount = [navigation !== 'none', action].filter(Boolean).length;
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-3.5 pt-2">
      {navigation !== 'none' && (
        <IconButton
          icon={navigation === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${navigation}`)}
          onPress={onBack}
        />
      )}
      <View pointerEvents="box-none" className="flex-1">
        {title ? (
          <ScreenTitle buttonCount={buttonCount} numberOfLines={2}>
            {title}
          </ScreenTitle>
        ) : null}
      </View>
      {action}
    </View>
  );
}

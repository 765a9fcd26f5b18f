import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Points of screen width that one character of a full-size title needs, buttons included. */
const WIDTH_PER_TITLE_CHARACTER = 26;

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
  const { width } = useWindowDimensions();
  const isTitleLong = title.length * WIDTH_PER_TITLE_CHARACTER > width;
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
          <Text variant={isTitleLong ? 'headline' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n';
import { useIsOffline } from '@/lib/useIsOffline';
import { mergeClassNames } from '@/utils/classNames';

import { Icon } from './Icon';
import { Text } from './Text';

export const SCREEN_GUTTER = 20;

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="status"
      className="mx-5 mt-2 flex-row items-center justify-center gap-2 rounded-2xl bg-tint-neutral px-3 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="textMuted" />
      <Text variant="secondary" className="shrink">
        {t('ui.offlineBanner')}
      </Text>
    </View>
  );
}

type ScreenFrameProps = { header?: ReactNode; isHeaderOverlaid?: boolean; children: ReactNode };

/** What Screen and FormScreen share: the background, safe area, offline banner and fixed header. */
export function ScreenFrame({
  header,
  isHeaderOverlaid,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isOffline && <OfflineBanner />}
      <View className="flex-1">
        {header ? (
          <View
            pointerEvents="box-none"
            className={mergeClassNames(
              'gap-3 px-5 pb-2 pt-1',
              isHeaderOverlaid && 'absolute left-0 right-0 top-0 z-10',
            )}
          >
            {header}
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}

/** A bar of buttons fixed above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-1 border-t border-border bg-background px-5 pt-3.5"
      style={{ paddingBottom: insets.bottom + 14 }}
    >
      {children}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, ScreenFooter, ScreenFrame } from './ScreenFrame';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type ScreenProps = {
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** Lets the content start between the header's buttons and scroll under them. */
  isHeaderOverlaid?: boolean;
  children: ReactNode;
  /** When false, the content fills the screen with no gutter: for a ScreenList or a canvas. */
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  footer?: ReactNode;
  floatingButton?: ReactNode;
};

export function Screen({
  header,
  isHeaderOverlaid,
  children,
  isScrollable = true,
  onRefresh,
  footer,
  floatingButton,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame header={header} isHeaderOverlaid={isHeaderOverlaid}>
      {isScrollable ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={{
            flexGrow: 1,
            gap: 12,
            paddingTop: isHeaderOverlaid ? 32 : 4,
            paddingHorizontal: SCREEN_GUTTER,
            paddingBottom: floatingButton ? 88 : insets.bottom + 24,
          }}
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {floatingButton}
    </ScreenFrame>
  );
}

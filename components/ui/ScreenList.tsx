import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from './ListCell';
import { SCREEN_GUTTER } from './ScreenFrame';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & {
  onRefresh?: RefreshHandler;
};

/** A virtualized list with the screen's gutter, for a Screen that is not scrollable. */
export function ScreenList<Item>({ onRefresh, ...props }: ScreenListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would anchor the old first row, hiding rows that a filter or a save adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: 4,
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom: insets.bottom + 24,
      }}
      {...props}
    />
  );
}

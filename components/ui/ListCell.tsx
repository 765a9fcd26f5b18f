import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type ListCellProps = ViewProps & { ref?: Ref<View> };

/**
 * FlashList 2.0.2 looks up a layout event's row index without a bounds check (`validateItemSize`),
 * so it throws when the event arrives after a search has removed or moved the row.
 * This cell sends the event to the current handler, or drops it once unmounted.
 */
export function ListCell({ ref, style, onLayout, children }: ListCellProps): ReactElement {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}

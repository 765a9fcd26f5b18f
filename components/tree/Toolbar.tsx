import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/utils/classNames';

type ToolbarProps = { side: 'left' | 'right'; children: ReactNode };

/** A row of icon buttons that floats in a bottom corner of the tree. */
export function Toolbar({ side, children }: ToolbarProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'absolute bottom-3 flex-row rounded-full border border-border bg-surface px-1',
        side === 'left' ? 'left-5' : 'right-5',
      )}
      style={{ boxShadow: '0 4px 14px rgba(45, 54, 72, 0.16)' }}
    >
      {children}
    </View>
  );
}

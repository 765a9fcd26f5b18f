import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/utils/classNames';

import { Card } from './Card';

function Separator(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

type ListCardProps = { children: ReactNode; className?: string };

/** Groups rows in one card, with a separator between each two children. */
export function ListCard({ children, className }: ListCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={mergeClassNames('overflow-hidden p-0', className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type ListCardItemProps = { index: number; count: number; children: ReactNode };

/** Draws one row's slice of a ListCard, for virtualized lists. */
export function ListCardItem({ index, count, children }: ListCardItemProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'border-x border-border bg-surface',
        index === 0 && 'rounded-t-3xl border-t',
        index === count - 1 && 'rounded-b-3xl border-b',
      )}
    >
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}

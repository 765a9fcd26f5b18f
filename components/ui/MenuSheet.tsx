import type { ReactElement } from 'react';

import type { Tint } from '@/constants/palette';

import type { IconName } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { SheetController } from './useSheet';

export type MenuItem = {
  title: string;
  subtitle?: string;
  icon: IconName;
  tint?: Tint;
  isDestructive?: boolean;
  /** Called after the sheet has closed, so it may navigate or open another sheet. */
  onPress: () => void;
};

type MenuSheetProps = {
  sheet: SheetController;
  title: string;
  message?: string;
  items: MenuItem[];
};

export function MenuSheet({ sheet, title, message, items }: MenuSheetProps): ReactElement {
  return (
    <Sheet sheet={sheet} title={title} message={message}>
      <ListCard>
        {items.map((item) => (
          <ListRow key={item.title} {...item} onPress={() => sheet.closeThen(item.onPress)} />
        ))}
      </ListCard>
    </Sheet>
  );
}

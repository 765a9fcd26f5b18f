import type { ReactElement } from 'react';

import { useTranslation } from '@/lib/i18n';

import { ListRow } from './ListRow';
import type { Option, OptionValue } from './options';
import { Sheet } from './Sheet';
import { SheetList } from './SheetList';
import type { SheetController } from './useSheet';

type OptionSheetProps<Value extends OptionValue> = {
  sheet: SheetController;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Called at once, while the sheet is still closing. */
  onChange: (value: Value) => void;
  isSearchable?: boolean;
};

function getOptionSearchText(option: Option<OptionValue>): string {
  return `${option.label} ${option.description ?? ''}`;
}

export function OptionSheet<Value extends OptionValue>({
  sheet,
  title,
  options,
  value,
  onChange,
  isSearchable = false,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheet} title={title} isScrollable={false} isTall={isSearchable}>
      <SheetList
        items={options}
        getKey={(option) => String(option.value)}
        getSearchText={getOptionSearchText}
        searchLabel={isSearchable ? t('ui.search') : undefined}
        renderRow={(option) => (
          <ListRow
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tint={option.tint}
            isChecked={option.value === value}
            onPress={() => {
              sheet.close();
              onChange(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

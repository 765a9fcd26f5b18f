import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native-actions-sheet';

import { useTranslation } from '@/lib/i18n';
import { useSearch } from '@/lib/useSearch';

import { ListCardItem } from './ListCard';
import { SCREEN_GUTTER } from './ScreenFrame';
import { SearchField } from './SearchField';
import { Text } from './Text';

type SheetListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Must be stable between renders. */
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Adds a search field with this placeholder. */
  searchLabel?: string;
  renderHeader?: (query: string) => ReactNode;
  emptyMessage?: string;
};

/** A virtualized, optionally searchable list, for a Sheet that is not scrollable. */
export function SheetList<Item>({
  items,
  getKey,
  getSearchText,
  renderRow,
  searchLabel,
  renderHeader,
  emptyMessage,
}: SheetListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSearch(items, getSearchText, query);
  return (
    <>
      {searchLabel ? (
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          className="px-5 pb-3"
        />
      ) : null}
      <FlatList
        data={matches}
        keyExtractor={getKey}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: 16 }}
        ListHeaderComponent={<>{renderHeader?.(query)}</>}
        ListEmptyComponent={
          <Text className="py-8 text-center text-text-muted">
            {query ? t('ui.noMatches') : emptyMessage}
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={matches.length}>
            {renderRow(item)}
          </ListCardItem>
        )}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CircleHeader } from '@/components/circles/CircleHeader';
import { IconButton, SearchField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';

type ChronicleHeaderProps = {
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string | null) => void;
  onWrite: () => void;
};

export function ChronicleHeader({
  searchText,
  onSearchTextChange,
  onWrite,
}: ChronicleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const isSearching = searchText !== null;
  const subtitle = t(circle.type === 'family' ? 'stories.subtitle' : 'stories.subtitleForOthers');
  const actions = (
    <View className="flex-row gap-2">
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        label={t(isSearching ? 'stories.filters.closeSearch' : 'stories.filters.search')}
        onPress={() => onSearchTextChange(isSearching ? null : '')}
      />
      <IconButton icon="create-outline" label={t('stories.write')} onPress={onWrite} />
    </View>
  );
  return (
    <View className="gap-3">
      <CircleHeader title={t('stories.title')} subtitle={subtitle} action={actions} />
      {isSearching && (
        <SearchField
          label={t('stories.filters.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
          autoFocus
        />
      )}
    </View>
  );
}

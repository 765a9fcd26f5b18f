import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenList,
  SearchField,
  Text,
} from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { reportError } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import type { AddressBook } from '@/lib/queries/contacts';
import { usePreviewContacts } from '@/lib/queries/imports';
import { useSearch } from '@/lib/useSearch';
import type { ImportPreview } from '@/services/api';
import type { DeviceContact } from '@/services/device/contacts';
import { getPersonSearchText } from '@/utils/personName';

import { buildContactItems, ContactListItem } from './ContactListItem';

type ContactSelectionProps = {
  addressBook: AddressBook;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
  onAccessChange: () => void;
  onPreview: (preview: ImportPreview) => void;
};

export function ContactSelection({
  addressBook,
  selectedIds,
  onSelectionChange,
  onAccessChange,
  onPreview,
}: ContactSelectionProps): ReactElement {
  const { t } = useTranslation();
  const { contacts: contactsService } = useDeviceServices();
  const previewContacts = usePreviewContacts();
  const [query, setQuery] = useState('');
  const foundContacts = useSearch(addressBook.contacts, getPersonSearchText, query);
  const items = useMemo(() => buildContactItems(foundContacts), [foundContacts]);
  const selectedContacts = addressBook.contacts.filter(({ id }) => selectedIds.has(id));

  function setSelected(contacts: DeviceContact[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    contacts.forEach(({ id }) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    onSelectionChange(nextIds);
  }

  const footer = (
    <>
      <Button
        label={
          selectedContacts.length > 0
            ? t('imports.contacts.continue', { count: selectedContacts.length })
            : t('imports.contacts.choose')
        }
        isDisabled={selectedContacts.length === 0}
        isLoading={previewContacts.isPending}
        onPress={() => previewContacts.mutate(selectedContacts, { onSuccess: onPreview })}
      />
      <Text variant="caption" className="text-center">
        {t('imports.contacts.privacy')}
      </Text>
    </>
  );

  const limitedBanner = addressBook.access === 'limited' && (
    <Banner
      tint="holiday"
      message={t('imports.contacts.limited.message')}
      action={{
        label: t('imports.contacts.limited.action'),
        onPress: () => contactsService.extendAccess().then(onAccessChange, reportError),
      }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('imports.contacts.title')} />}
      footer={footer}
      isScrollable={false}
    >
      <View className="px-5 pb-1 pt-1.5">
        <SearchField label={t('imports.contacts.search')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        data={items}
        extraData={selectedIds}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <ContactListItem item={item} selectedIds={selectedIds} onChange={setSelected} />
        )}
        ListHeaderComponent={limitedBanner || null}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tint="neutral"
            title={t('imports.contacts.noResults')}
          />
        }
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, ListCardItem, ListRow, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { DeviceContact } from '@/services/device/contacts';
import { getContactBirth } from '@/utils/contactList';
import { formatDateValue } from '@/utils/dateValue';
import { getPersonName } from '@/utils/personName';

type ContactGroup = 'withBirthday' | 'withoutBirthday';

type ContactItem =
  | { type: 'header'; key: ContactGroup; contacts: DeviceContact[] }
  | { type: 'contact'; key: string; contact: DeviceContact; index: number; count: number };

function buildGroupItems(key: ContactGroup, contacts: DeviceContact[]): ContactItem[] {
  const rows = contacts.map((contact, index): ContactItem => ({
    type: 'contact',
    key: contact.id,
    contact,
    index,
    count: contacts.length,
  }));
  return rows.length > 0 ? [{ type: 'header', key, contacts }, ...rows] : [];
}

/** Those with a birthday come first, and each group has a header. */
export function buildContactItems(contacts: DeviceContact[]): ContactItem[] {
  const withBirthday = contacts.filter((contact) => contact.birthday);
  const withoutBirthday = contacts.filter((contact) => !contact.birthday);
  return [
    ...buildGroupItems('withBirthday', withBirthday),
    ...buildGroupItems('withoutBirthday', withoutBirthday),
  ];
}

type ContactListItemProps = {
  item: ContactItem;
  selectedIds: ReadonlySet<string>;
  onChange: (contacts: DeviceContact[], isSelected: boolean) => void;
};

export function ContactListItem({
  item,
  selectedIds,
  onChange,
}: ContactListItemProps): ReactElement {
  const { t, locale } = useTranslation();
  if (item.type === 'header') {
    const areAllSelected = item.contacts.every(({ id }) => selectedIds.has(id));
    return (
      <View className="pt-2">
        <SectionHeader
          title={t(`imports.contacts.${item.key}`)}
          action={{
            label: t(areAllSelected ? 'imports.contacts.clearAll' : 'imports.contacts.selectAll'),
            onPress: () => onChange(item.contacts, !areAllSelected),
          }}
        />
      </View>
    );
  }

  const { contact } = item;
  const name = getPersonName(contact);
  const birth = getContactBirth(contact);
  const isSelected = selectedIds.has(contact.id);
  return (
    <ListCardItem index={item.index} count={item.count}>
      <ListRow
        role="checkbox"
        isChecked={isSelected}
        title={name}
        titleVariant="name"
        subtitle={birth ? formatDateValue(birth, t, locale) : contact.phone}
        leading={<Avatar id={contact.id} name={name} />}
        onPress={() => onChange([contact], !isSelected)}
      />
    </ListCardItem>
  );
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import type { ContactsAccess, DeviceContact } from '@/services/device/contacts';
import { arrangeContacts } from '@/utils/contactList';

export type AddressBook = { access: ContactsAccess; contacts: DeviceContact[] };

/** Read again whenever the app regains focus, since access is changed in the system settings. */
export function useAddressBook(): UseQueryResult<AddressBook> {
  const { contacts } = useDeviceServices();
  const { locale } = useTranslation();
  return useQuery({
    queryKey: ['addressBook', locale],
    async queryFn() {
      const access = await contacts.getAccess();
      const canRead = access === 'granted' || access === 'limited';
      const deviceContacts = canRead ? await contacts.listContacts() : [];
      return { access, contacts: arrangeContacts(deviceContacts, locale) };
    },
    staleTime: 0,
    // The app keeps no copy of the address book.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

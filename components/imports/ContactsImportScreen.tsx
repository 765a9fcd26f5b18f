import { useState, type ReactElement } from 'react';

import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAddressBook } from '@/lib/queries/contacts';
import type { ImportPreview } from '@/services/api';

import { ContactsAccessState } from './ContactsAccessState';
import { ContactSelection } from './ContactSelection';
import { ImportReview } from './ImportReview';

export function ContactsImportScreen(): ReactElement {
  const { t } = useTranslation();
  const addressBookQuery = useAddressBook();
  // Held here, so that the selection survives a return from the review.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const refetchContacts = (): void => void addressBookQuery.refetch();

  if (preview) {
    return <ImportReview preview={preview} onBack={() => setPreview(null)} />;
  }

  function renderInScreen(content: ReactElement): ReactElement {
    return <Screen header={<ScreenHeader title={t('imports.contacts.title')} />}>{content}</Screen>;
  }

  return (
    <QueryState query={addressBookQuery} renderFallback={renderInScreen}>
      {(addressBook) =>
        addressBook.contacts.length === 0 ? (
          renderInScreen(
            <ContactsAccessState access={addressBook.access} onAccessChange={refetchContacts} />,
          )
        ) : (
          <ContactSelection
            addressBook={addressBook}
            selectedIds={selectedIds}
            onSelectionChange={setSelectedIds}
            onAccessChange={refetchContacts}
            onPreview={setPreview}
          />
        )
      }
    </QueryState>
  );
}

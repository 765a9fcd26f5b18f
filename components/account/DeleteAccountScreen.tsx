import type { ReactElement } from 'react';

import {
  Button,
  ConfirmSheet,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  Section,
  Text,
  useSheet,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDeleteAccount } from '@/lib/queries/account';
import { refreshCircles, useCircles } from '@/lib/queries/circles';
import type { CircleRead } from '@/services/api';

import { ExportOptions } from './ExportOptions';
import { OwnedCircleCard } from './OwnedCircleCard';

function OwnedCircles({ circles }: { circles: CircleRead[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('account.deletion.ownedTitle')} variant="label">
      <Text className="px-1 text-text-muted">{t('account.deletion.ownedMessage')}</Text>
      {circles.map((circle) => (
        <OwnedCircleCard key={circle.id} circle={circle} />
      ))}
    </Section>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const ownedCircles = useCircles().data?.filter(({ role }) => role === 'owner') ?? [];
  const deleteAccount = useDeleteAccount();
  const confirmationSheet = useSheet();

  function confirmDeletion(): void {
    deleteAccount.mutate(undefined, {
      successMessage: t('account.deletion.deleted'),
      // Another member may have just transferred a circle to this user.
      onError: () => void refreshCircles(),
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('account.deletion.title')} />}
      footer={
        <Button
          label={t('account.deletion.submit')}
          variant="danger"
          isDisabled={ownedCircles.length > 0}
          isLoading={deleteAccount.isPending}
          onPress={confirmationSheet.open}
        />
      }
    >
      <ListCard>
        <ListRow
          icon="trash-outline"
          tint="anniversary"
          title={t('account.deletion.removed')}
          subtitle={t('account.deletion.removedDetails')}
        />
        <ListRow
          icon="people-outline"
          tint="event"
          title={t('account.deletion.kept')}
          subtitle={t('account.deletion.keptDetails')}
        />
      </ListCard>
      {ownedCircles.length > 0 && <OwnedCircles circles={ownedCircles} />}
      <Section title={t('account.export.first')} variant="label">
        <ExportOptions />
      </Section>
      <ConfirmSheet
        sheet={confirmationSheet}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}

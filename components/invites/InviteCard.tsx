import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, ConfirmSheet, Text, useSheet } from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import { useRevokeInvite } from '@/lib/queries/invites';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { showToast } from '@/lib/stores/toast';
import type { InviteRead } from '@/services/api';
import { formatCalendarDate, toCalendarDate } from '@/utils/calendarDate';
import { joinDetails } from '@/utils/text';

export function InviteCard({ invite }: { invite: InviteRead }): ReactElement {
  const { t, locale } = useTranslation();
  const circle = useActiveCircle();
  const { sharing } = useDeviceServices();
  const revokeInvite = useRevokeInvite();
  const revokeSheet = useSheet();
  const expiryDate = toCalendarDate(new Date(invite.expires_at));

  async function copyLink(): Promise<void> {
    await setStringAsync(invite.url);
    showToast({ message: t('sharing.invites.copied'), tone: 'success' });
  }

  function shareLink(): void {
    void sharing.shareText(t('sharing.invites.message', { name: circle.name, url: invite.url }));
  }

  return (
    <Card tint="event" className="gap-3 pb-1">
      <View className="rounded-full bg-surface px-4 py-3">
        <Text numberOfLines={1} ellipsizeMode="middle" selectable>
          {invite.url}
        </Text>
      </View>
      <Text variant="secondary" className="px-1">
        {joinDetails([
          t('sharing.invites.expiry', { date: formatCalendarDate(expiryDate, 'D MMMM', locale) }),
          invite.uses === 0
            ? t('sharing.invites.unused')
            : t('sharing.invites.uses', { count: invite.uses }),
        ])}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('sharing.invites.share')}
          icon="share-outline"
          size="small"
          className="grow"
          onPress={shareLink}
        />
        <Button
          label={t('sharing.invites.copy')}
          icon="copy-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => void copyLink()}
        />
      </View>
      <Button
        label={t('sharing.invites.revoke')}
        variant="dangerText"
        size="small"
        className="-mt-2"
        isLoading={revokeInvite.isPending}
        onPress={revokeSheet.open}
      />
      <ConfirmSheet
        sheet={revokeSheet}
        title={t('sharing.invites.revokeTitle')}
        message={t('sharing.invites.revokeMessage')}
        confirmLabel={t('sharing.invites.revoke')}
        isDestructive
        onConfirm={() =>
          revokeInvite.mutate(invite.id, { successMessage: t('sharing.invites.revoked') })
        }
      />
    </Card>
  );
}

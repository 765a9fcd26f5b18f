import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ListCard, ListRow, Logo, SkeletonList, Text } from '@/components/ui';
import { getErrorCode } from '@/lib/errors';
import { goBack } from '@/lib/goBack';
import { useTranslation } from '@/lib/i18n';
import { refreshCircles } from '@/lib/queries/circles';
import { useAcceptInvite } from '@/lib/queries/invites';
import { useOpenCircle } from '@/lib/session/useOpenCircle';
import type { InvitePreview } from '@/services/api';

type InviteOfferProps = {
  token: string;
  invite: InvitePreview;
  /** Called if the invite was revoked or expired while it was on screen. */
  onInvalid: () => void;
};

export function InviteOffer({ token, invite, onInvalid }: InviteOfferProps): ReactElement {
  const { t } = useTranslation();
  const acceptInvite = useAcceptInvite();
  const openCircle = useOpenCircle();

  const openExistingCircle = useEffectEvent(async () => {
    // The user may have joined on another device.
    await refreshCircles();
    openCircle(invite.circle_id);
  });

  useEffect(() => {
    if (invite.is_member) {
      void openExistingCircle();
    }
  }, [invite.is_member]);

  function joinCircle(): void {
    acceptInvite.mutate(token, {
      onSuccess: (circle) => openCircle(circle.id, '/which-person'),
      onError(error) {
        const isInvalid = getErrorCode(error) === 'invite_invalid';
        if (isInvalid) {
          onInvalid();
        }
        return isInvalid;
      },
    });
  }

  if (invite.is_member) {
    return <SkeletonList />;
  }
  return (
    <>
      <View className="grow items-center justify-center gap-1.5 pb-2">
        <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-tint-event">
          <Logo size={56} />
        </View>
        <Text className="text-center text-text-muted">
          {invite.inviter_name
            ? t('sharing.join.invitedBy', { name: invite.inviter_name })
            : t('sharing.join.invited')}
        </Text>
        <Text variant="title" role="heading" className="text-center">
          {invite.circle_name}
        </Text>
      </View>
      <ListCard>
        <ListRow icon="gift-outline" tint="birthday" title={t('sharing.join.dates')} />
        <ListRow icon="book-outline" tint="anniversary" title={t('sharing.join.stories')} />
        <ListRow icon="lock-closed-outline" tint="holiday" title={t('sharing.join.privacy')} />
      </ListCard>
      <View className="mt-2 gap-1">
        <Button
          label={t('sharing.join.accept')}
          onPress={joinCircle}
          isLoading={acceptInvite.isPending}
        />
        <Button label={t('sharing.join.decline')} variant="text" onPress={goBack} />
      </View>
    </>
  );
}

import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { getErrorCode } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { useInvitePreview } from '@/lib/queries/invites';
import { useHasProfile, useStartRoute } from '@/lib/session/useAccess';
import { setPendingInviteToken } from '@/lib/stores/pendingInvite';

import { InviteOffer } from './InviteOffer';

type TokenProps = { token: string };

function SignInPrompt({ token }: TokenProps): ReactElement {
  const { t } = useTranslation();
  const startRoute = useStartRoute();

  useEffect(() => setPendingInviteToken(token), [token]);

  return (
    <EmptyState
      title={t('sharing.join.signedOutTitle')}
      message={t('sharing.join.signedOutMessage')}
      action={{ label: t('sharing.join.signIn'), onPress: () => router.dismissTo(startRoute) }}
    />
  );
}

function InviteDetails({ token }: TokenProps): ReactElement {
  const { t } = useTranslation();
  const preview = useInvitePreview(token);

  if (getErrorCode(preview.error) === 'invite_invalid') {
    return (
      <EmptyState
        icon="unlink-outline"
        tint="neutral"
        title={t('sharing.join.invalidTitle')}
        message={t('sharing.join.invalidMessage')}
        action={{ label: t('sharing.join.useAnother'), onPress: () => router.replace('/join') }}
      />
    );
  }
  return (
    <QueryState query={preview}>
      {(invite) => (
        <InviteOffer token={token} invite={invite} onInvalid={() => void preview.refetch()} />
      )}
    </QueryState>
  );
}

export function JoinScreen({ token }: TokenProps): ReactElement {
  const canJoin = useHasProfile();
  return (
    <Screen header={<ScreenHeader navigation="close" />}>
      {canJoin ? <InviteDetails token={token} /> : <SignInPrompt token={token} />}
    </Screen>
  );
}

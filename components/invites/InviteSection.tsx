import type { ReactElement } from 'react';

import { getMemberName } from '@/components/members/memberName';
import { Banner, Button, Card, QueryState, Section, Skeleton, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCreateInvite, useInvites } from '@/lib/queries/invites';
import { useMembers } from '@/lib/queries/members';
import { useActiveCircle } from '@/lib/session/activeCircle';
import type { InviteRead } from '@/services/api';

import { InviteCard } from './InviteCard';

function InviteList({ invites }: { invites: InviteRead[] }): ReactElement {
  const { t } = useTranslation();
  const createInvite = useCreateInvite();
  const createButtonProps = {
    isLoading: createInvite.isPending,
    onPress: () => createInvite.mutate(undefined),
  };

  if (invites.length === 0) {
    return (
      <Card tint="event" className="gap-3">
        <Text>{t('sharing.invites.introduction')}</Text>
        <Button label={t('sharing.invites.create')} icon="link-outline" {...createButtonProps} />
      </Card>
    );
  }
  return (
    <>
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      <Button
        label={t('sharing.invites.createAnother')}
        variant="text"
        size="small"
        {...createButtonProps}
      />
    </>
  );
}

function OwnerInvites(): ReactElement {
  return (
    <QueryState query={useInvites()} skeleton={<Skeleton className="h-40 rounded-3xl" />}>
      {(invites) => <InviteList invites={invites} />}
    </QueryState>
  );
}

function OwnerOnlyNote(): ReactElement | null {
  const { t } = useTranslation();
  const owner = useMembers().data?.find(({ role }) => role === 'owner');
  if (!owner) {
    return null;
  }
  const message = t('sharing.invites.ownerOnly', { name: getMemberName(owner, t) });
  return <Banner icon="link-outline" message={message} />;
}

export function InviteSection(): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  return (
    <Section title={t('sharing.invites.title')} variant="label">
      {circle.role === 'owner' ? <OwnerInvites /> : <OwnerOnlyNote />}
    </Section>
  );
}

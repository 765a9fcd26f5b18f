import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InviteSection } from '@/components/invites/InviteSection';
import { ListCard, ListRow, Screen, ScreenHeader, Section, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMembers } from '@/lib/queries/members';
import { useActiveCircle } from '@/lib/session/activeCircle';

import { DeleteCircleSheet } from './DeleteCircleSheet';
import { LeaveCircleSheet } from './LeaveCircleSheet';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

export function CircleSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const memberCount = useMembers().data?.length ?? circle.member_count;
  const transferSheet = useSheet();
  const leaveSheet = useSheet();
  const deleteSheet = useSheet();
  const isOwner = circle.role === 'owner';

  return (
    <Screen header={<ScreenHeader title={t('sharing.circleSettings.title')} />}>
      <InviteSection />
      <Section title={t('sharing.circleSettings.circleSection')} variant="label">
        <ListCard>
          <ListRow
            icon="text-outline"
            tint="birthday"
            title={t('sharing.circleSettings.rename')}
            subtitle={circle.name}
            onPress={isOwner ? () => router.push('/rename-circle') : undefined}
          />
          <ListRow
            icon="people-outline"
            tint="event"
            title={t('sharing.members.title')}
            subtitle={t('circles.memberCount', { count: memberCount })}
            onPress={() => router.push('/members')}
          />
          {isOwner && (
            <ListRow
              icon="key-outline"
              tint="holiday"
              title={t('sharing.circleSettings.transfer')}
              subtitle={t('sharing.circleSettings.transferHint')}
              onPress={transferSheet.open}
            />
          )}
        </ListCard>
        <ListCard>
          <ListRow
            icon="exit-outline"
            title={t('sharing.circleSettings.leave')}
            isDestructive
            onPress={leaveSheet.open}
          />
          {isOwner && (
            <ListRow
              icon="trash-outline"
              title={t('sharing.circleSettings.delete')}
              isDestructive
              onPress={deleteSheet.open}
            />
          )}
        </ListCard>
      </Section>
      <TransferOwnershipSheet sheet={transferSheet} />
      <LeaveCircleSheet sheet={leaveSheet} onTransferOwnership={transferSheet.open} />
      <DeleteCircleSheet sheet={deleteSheet} />
    </Screen>
  );
}

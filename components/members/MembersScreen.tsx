import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  IconButton,
  ListCardItem,
  QueryState,
  Screen,
  ScreenHeader,
  ScreenList,
  useSheet,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMembers } from '@/lib/queries/members';
import { useActiveCircle } from '@/lib/session/activeCircle';
import type { MemberRead } from '@/services/api';

import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { RoleGuide } from './RoleGuide';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useActiveCircle().role === 'owner';
  const membersQuery = useMembers();
  const memberSheet = useSheet();
  const [selectedMember, setSelectedMember] = useState<MemberRead | null>(null);

  function openMember(member: MemberRead): void {
    setSelectedMember(member);
    memberSheet.open();
  }

  const inviteButton = (
    <IconButton
      icon="person-add-outline"
      label={t('sharing.members.invite')}
      onPress={() => router.push('/circle-settings')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('sharing.members.title')} action={inviteButton} />}
    >
      <QueryState query={membersQuery} className="px-5">
        {(members) => (
          <ScreenList
            data={members}
            keyExtractor={(member) => member.user_id}
            onRefresh={membersQuery.refetch}
            renderItem={({ item: member, index }) => (
              <ListCardItem index={index} count={members.length}>
                <MemberRow
                  member={member}
                  onPress={
                    isOwner && member.role !== 'owner' ? () => openMember(member) : undefined
                  }
                />
              </ListCardItem>
            )}
            ListFooterComponent={
              <View className="mt-3">
                <RoleGuide />
              </View>
            }
          />
        )}
      </QueryState>
      {selectedMember && <MemberSheet sheet={memberSheet} member={selectedMember} />}
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { getMemberName } from '@/components/members/memberName';
import { MemberRow } from '@/components/members/MemberRow';
import {
  ConfirmSheet,
  ListCard,
  QueryState,
  Sheet,
  Text,
  useSheet,
  type SheetController,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useMembers, useTransferOwnership } from '@/lib/queries/members';
import type { MemberRead } from '@/services/api';

export function TransferOwnershipSheet({ sheet }: { sheet: SheetController }): ReactElement {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const transferOwnership = useTransferOwnership();
  const confirmationSheet = useSheet();
  const [newOwner, setNewOwner] = useState<MemberRead | null>(null);

  function selectMember(member: MemberRead): void {
    setNewOwner(member);
    sheet.closeThen(confirmationSheet.open);
  }

  function confirmTransfer(member: MemberRead): void {
    transferOwnership.mutate(member.user_id, {
      successMessage: t('sharing.circleSettings.transferred', { name: getMemberName(member, t) }),
    });
  }

  function renderCandidates(members: MemberRead[]): ReactElement {
    const candidates = members.filter(({ role }) => role !== 'owner');
    if (candidates.length === 0) {
      return <Text className="pb-4">{t('sharing.circleSettings.transferNobody')}</Text>;
    }
    return (
      <ListCard>
        {candidates.map((member) => (
          <MemberRow key={member.user_id} member={member} onPress={() => selectMember(member)} />
        ))}
      </ListCard>
    );
  }

  return (
    <>
      <Sheet sheet={sheet} title={t('sharing.circleSettings.transferPickTitle')}>
        <QueryState query={membersQuery}>{renderCandidates}</QueryState>
      </Sheet>
      {newOwner && (
        <ConfirmSheet
          sheet={confirmationSheet}
          title={t('sharing.circleSettings.transferTitle', { name: getMemberName(newOwner, t) })}
          message={t('sharing.circleSettings.transferMessage')}
          confirmLabel={t('sharing.circleSettings.transferConfirm')}
          onConfirm={() => confirmTransfer(newOwner)}
        />
      )}
    </>
  );
}

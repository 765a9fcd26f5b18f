import { useState, type ReactElement } from 'react';

import {
  Button,
  ConfirmSheet,
  ListCard,
  ListRow,
  Sheet,
  SwitchRow,
  useSheet,
  type SheetController,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useInvites } from '@/lib/queries/invites';
import { useChangeMemberRole, useRemoveMember } from '@/lib/queries/members';
import type { MemberRead } from '@/services/api';

import { getMemberName } from './memberName';

const ASSIGNABLE_ROLES = ['editor', 'contributor'] as const;

type MemberSheetProps = { sheet: SheetController; member: MemberRead };

/** The owner's actions on another member. */
export function MemberSheet({ sheet, member }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const changeRole = useChangeMemberRole();
  const removeMember = useRemoveMember();
  const hasOpenInvites = useInvites().data?.length !== 0;
  const removalSheet = useSheet();
  const [shouldRevokeInvites, setShouldRevokeInvites] = useState(true);
  const name = getMemberName(member, t);

  function selectRole(role: (typeof ASSIGNABLE_ROLES)[number]): void {
    sheet.close();
    if (role !== member.role) {
      changeRole.mutate(
        { userId: member.user_id, role },
        { successMessage: t('sharing.members.roleChanged') },
      );
    }
  }

  function confirmRemoval(): void {
    removeMember.mutate(
      { userId: member.user_id, shouldRevokeInvites },
      { successMessage: t('sharing.members.removed') },
    );
  }

  return (
    <>
      <Sheet sheet={sheet} title={name}>
        <ListCard>
          {ASSIGNABLE_ROLES.map((role) => (
            <ListRow
              key={role}
              role="radio"
              title={t(`circles.roles.${role}`)}
              subtitle={t(`sharing.members.roleDescriptions.${role}`)}
              isChecked={member.role === role}
              onPress={() => selectRole(role)}
            />
          ))}
        </ListCard>
        <Button
          label={t('sharing.members.remove')}
          variant="dangerText"
          onPress={() => sheet.closeThen(removalSheet.open)}
        />
      </Sheet>
      <ConfirmSheet
        sheet={removalSheet}
        title={t('sharing.members.removeTitle', { name })}
        message={t('sharing.members.removeMessage')}
        confirmLabel={t('sharing.members.remove')}
        isDestructive
        onConfirm={confirmRemoval}
      >
        {hasOpenInvites && (
          <ListCard>
            <SwitchRow
              title={t('sharing.members.revokeInvites')}
              subtitle={t('sharing.members.revokeInvitesHint')}
              value={shouldRevokeInvites}
              onChange={setShouldRevokeInvites}
            />
          </ListCard>
        )}
      </ConfirmSheet>
    </>
  );
}

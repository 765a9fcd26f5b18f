import type { ReactElement } from 'react';

import { Avatar, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';
import type { MemberRead } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { getMemberName } from './memberName';

type MemberRowProps = { member: MemberRead; onPress?: () => void };

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isViewer = useCurrentUser().id === member.user_id;
  const name = getMemberName(member, t);
  return (
    <ListRow
      leading={<Avatar id={member.user_id} name={name} />}
      title={name}
      titleVariant="name"
      subtitle={joinDetails([
        t(`circles.roles.${member.role}`),
        isViewer ? t('sharing.members.you') : null,
      ])}
      onPress={onPress}
    />
  );
}

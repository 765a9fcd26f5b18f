import type { ReactElement } from 'react';

import { getMemberName } from '@/components/members/memberName';
import {
  Avatar,
  Button,
  ListRow,
  PickerField,
  QueryState,
  Sheet,
  SheetList,
  useSheet,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';
import { useMembers } from '@/lib/queries/members';
import { useActiveCircle } from '@/lib/session/activeCircle';
import type { MemberRead } from '@/services/api';
import { toggleItem } from '@/utils/arrays';

import { useMemberNames } from './useMemberNames';

const MIN_MEMBERS_FOR_SEARCH = 8;

function getSearchText(member: MemberRead): string {
  return member.display_name ?? '';
}

type ViewersFieldProps = { value: string[]; onChange: (userIds: string[]) => void };

function MemberChoices({
  value,
  onChange,
  isSearchable,
}: ViewersFieldProps & { isSearchable: boolean }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <QueryState query={useMembers()} className="px-5">
      {(members) => (
        <SheetList
          items={members.filter((member) => member.user_id !== user.id)}
          getKey={(member) => member.user_id}
          getSearchText={getSearchText}
          searchLabel={isSearchable ? t('stories.form.searchMembers') : undefined}
          emptyMessage={t('stories.form.noOtherMembers')}
          renderRow={(member) => (
            <ListRow
              role="checkbox"
              title={getMemberName(member, t)}
              titleVariant="name"
              leading={<Avatar id={member.user_id} name={getMemberName(member, t)} />}
              isChecked={value.includes(member.user_id)}
              onPress={() => onChange(toggleItem(value, member.user_id))}
            />
          )}
        />
      )}
    </QueryState>
  );
}

/** Chooses the members who can read a private story. */
export function ViewersField(props: ViewersFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const names = useMemberNames(props.value);
  const isSearchable = useActiveCircle().member_count >= MIN_MEMBERS_FOR_SEARCH;
  const label = t('stories.form.viewers');
  return (
    <>
      <PickerField
        label={label}
        placeholder={t('stories.form.viewersPlaceholder')}
        text={names ?? t('stories.form.viewerCount', { count: props.value.length })}
        onPress={sheet.open}
      />
      <Sheet
        sheet={sheet}
        title={label}
        isScrollable={false}
        isTall={isSearchable}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <MemberChoices {...props} isSearchable={isSearchable} />
      </Sheet>
    </>
  );
}

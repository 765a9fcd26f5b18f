import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui';
import type { SwitchRowProps } from '@/components/ui/SwitchRow';
import { useCurrentUser, useUpdateProfile } from '@/lib/queries/me';

type SubscriptionRowProps = Omit<SwitchRowProps, 'value' | 'onChange'> & {
  field: 'email_on' | 'newsletter_on';
};

/** The switch moves at once, and moves back if the save fails. */
export function SubscriptionRow({ field, ...rowProps }: SubscriptionRowProps): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const pendingValue = updateProfile.isPending ? updateProfile.variables?.[field] : undefined;
  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? user[field]}
      onChange={(isOn) => updateProfile.mutate({ [field]: isOn })}
    />
  );
}

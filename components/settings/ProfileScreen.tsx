import type { ReactElement } from 'react';

import { FormScreen, useLeaveGuard } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser, useUpdateProfile } from '@/lib/queries/me';

import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const form = useProfileForm({
    display_name: user.display_name ?? '',
    country: user.country ?? '',
    time_zone: user.time_zone,
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit((values) =>
    updateProfile.mutate(values, {
      form,
      successMessage: t('common.saved'),
      onSuccess: () => leaveGuard.leave(),
    }),
  );

  return (
    <FormScreen
      title={t('settings.profile.title')}
      submitLabel={t('common.save')}
      onSubmit={submit}
      isSubmitting={updateProfile.isPending}
      leaveGuard={leaveGuard}
    >
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

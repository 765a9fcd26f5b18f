import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';

import { ChoiceChips, Field, FormScreen, IconButton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSignOut } from '@/lib/queries/auth';
import { useUpdateProfile } from '@/lib/queries/me';
import { setLocale } from '@/lib/stores/locale';

import { languageOptions } from './languages';
import { ProfileFields } from './ProfileFields';
import { ReminderChannels } from './ReminderChannels';
import { useProfileForm } from './useProfileForm';

/** Saving sets the display name, which makes the route guards leave this screen. */
export function ProfileSetupScreen(): ReactElement {
  const { t, locale } = useTranslation();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const form = useProfileForm({
    display_name: '',
    country: getLocales()[0].regionCode ?? '',
    time_zone: getCalendars()[0].timeZone ?? '',
  });

  const submit = form.handleSubmit((values) =>
    updateProfile.mutate({ ...values, locale }, { form }),
  );

  return (
    <FormScreen
      title={t('settings.profile.setupTitle')}
      navigation="none"
      headerAction={
        <IconButton
          icon="log-out-outline"
          label={t('settings.signOut.action')}
          onPress={() => signOut.mutate()}
        />
      }
      submitLabel={t('common.continue')}
      onSubmit={submit}
      isSubmitting={updateProfile.isPending}
    >
      <ChoiceChips
        label={t('settings.language')}
        options={languageOptions}
        value={locale}
        onChange={setLocale}
      />
      <ProfileFields control={form.control} />
      <Field label={t('settings.profile.channelsLabel')}>
        <ReminderChannels variant="setup" />
      </Field>
    </FormScreen>
  );
}

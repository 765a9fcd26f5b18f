import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useTranslation } from '@/lib/i18n';

const MAX_NAME_LENGTH = 100;

export type ProfileValues = { display_name: string; country: string; time_zone: string };

export function useProfileForm(defaultValues: ProfileValues): UseFormReturn<ProfileValues> {
  const { t } = useTranslation();
  const schema = z.object({
    display_name: z
      .string()
      .trim()
      .min(1, t('settings.profile.nameRequired'))
      .max(MAX_NAME_LENGTH, t('common.maxLength', { count: MAX_NAME_LENGTH })),
    country: z.string().min(1, t('settings.profile.countryRequired')),
    time_zone: z.string().min(1, t('settings.profile.timeZoneRequired')),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createCircleNameSchema } from '@/components/circles/circleNameSchema';
import { FormScreen, FormTextField, useLeaveGuard } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRenameCircle } from '@/lib/queries/circleAdministration';
import { useActiveCircle } from '@/lib/session/activeCircle';

export function RenameCircleScreen(): ReactElement {
  const { t } = useTranslation();
  const circle = useActiveCircle();
  const renameCircle = useRenameCircle();
  const form = useForm({
    resolver: zodResolver(z.object({ name: createCircleNameSchema(t) })),
    defaultValues: { name: circle.name },
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(({ name }) =>
    renameCircle.mutate(name, {
      form,
      successMessage: t('common.saved'),
      onSuccess: () => leaveGuard.leave(),
    }),
  );

  return (
    <FormScreen
      title={t('sharing.circleSettings.renameTitle')}
      submitLabel={t('common.save')}
      onSubmit={submit}
      isSubmitting={renameCircle.isPending}
      leaveGuard={leaveGuard}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('circles.nameLabel')}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}

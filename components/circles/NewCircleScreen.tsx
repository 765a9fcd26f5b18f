import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Field,
  FormScreen,
  FormTextField,
  ListCard,
  ListRow,
  useLeaveGuard,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCreateCircle } from '@/lib/queries/circles';
import { useOpenCircle } from '@/lib/session/useOpenCircle';

import { createCircleNameSchema } from './circleNameSchema';
import { circleTypes, circleTypeStyles } from './circleTypes';

export function NewCircleScreen(): ReactElement {
  const { t } = useTranslation();
  const createCircle = useCreateCircle();
  const openCircle = useOpenCircle();
  // One ID for every attempt, so a retry after a timeout adds no second circle.
  const [circleId] = useState(randomUUID);
  const schema = z.object({ name: createCircleNameSchema(t), type: z.enum(circleTypes) });
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { name: '', type: 'family' },
  });
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit((values) =>
    createCircle.mutate(
      { id: circleId, ...values },
      { form, onSuccess: (circle) => leaveGuard.leave(() => openCircle(circle.id)) },
    ),
  );

  return (
    <FormScreen
      title={t('circles.newTitle')}
      submitLabel={t('circles.create')}
      onSubmit={submit}
      isSubmitting={createCircle.isPending}
      leaveGuard={leaveGuard}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('circles.nameLabel')}
        placeholder={t(`circles.types.${typeField.value}.example`)}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Field label={t('circles.typeLabel')} hint={t('circles.privacyHint')}>
        <ListCard>
          {circleTypes.map((type) => (
            <ListRow
              key={type}
              role="radio"
              title={t(`circles.types.${type}.title`)}
              subtitle={t(`circles.types.${type}.description`)}
              {...circleTypeStyles[type]}
              isChecked={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </ListCard>
      </Field>
    </FormScreen>
  );
}

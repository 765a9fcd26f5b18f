import type { ReactElement } from 'react';
import { Controller, useController, type UseFormReturn } from 'react-hook-form';

import { PhotosField } from '@/components/photos/PhotosField';
import {
  Field,
  FormChoiceChips,
  FormDateValueField,
  FormTextField,
  ListCard,
  ListRow,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { storyKinds, type StoryFormValues, type StoryInput } from '@/utils/storyForm';

import { TaggedPeopleField } from './TaggedPeopleField';
import { ViewersField } from './ViewersField';

export type StoryFormApi = UseFormReturn<StoryFormValues, unknown, StoryInput>;

const VISIBILITY_OPTIONS = [
  { value: 'circle', icon: 'people-outline', tint: 'event' },
  { value: 'private', icon: 'lock-closed-outline', tint: 'birthday' },
] as const;

function VisibilityFields({ form: { control } }: { form: StoryFormApi }): ReactElement {
  const { t } = useTranslation();
  const { field: visibility } = useController({ control, name: 'visibility' });
  const { field: viewerIds } = useController({ control, name: 'viewer_ids' });
  return (
    <>
      <Field label={t('stories.form.visibility')}>
        <ListCard>
          {VISIBILITY_OPTIONS.map(({ value, icon, tint }) => (
            <ListRow
              key={value}
              role="radio"
              icon={icon}
              tint={tint}
              title={t(`stories.form.${value}`)}
              subtitle={t(`stories.form.${value}Hint`)}
              isChecked={visibility.value === value}
              onPress={() => visibility.onChange(value)}
            />
          ))}
        </ListCard>
      </Field>
      {visibility.value === 'private' && (
        <ViewersField value={viewerIds.value} onChange={viewerIds.onChange} />
      )}
    </>
  );
}

type StoryFormFieldsProps = {
  form: StoryFormApi;
  isAuthor: boolean;
  /** The title is an Ask-in-time question, which must be readable in full while answering. */
  isAnswer: boolean;
  refusedUri: string | null;
};

export function StoryFormFields({
  form,
  isAuthor,
  isAnswer,
  refusedUri,
}: StoryFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('stories.form.title')}
        placeholder={t('stories.form.titlePlaceholder')}
        multiline={isAnswer}
        inputClassName={isAnswer ? 'min-h-[104px]' : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t(isAnswer ? 'stories.form.answer' : 'stories.form.body')}
        placeholder={t('stories.form.bodyPlaceholder')}
        multiline
        // The field grows with its text, and the form scrolls.
        scrollEnabled={false}
        inputClassName="min-h-[200px]"
      />
      <Controller
        control={control}
        name="photos"
        render={({ field: { value, onChange } }) => (
          <PhotosField value={value} onChange={onChange} refusedUri={refusedUri} />
        )}
      />
      <FormChoiceChips
        control={control}
        name="kind"
        label={t('stories.form.kind')}
        options={storyKinds.map((value) => ({ value, label: t(`stories.kinds.${value}`) }))}
      />
      <Controller
        control={control}
        name="person_ids"
        render={({ field: { value, onChange } }) => (
          <TaggedPeopleField value={value} onChange={onChange} />
        )}
      />
      <FormDateValueField control={control} name="happened" label={t('stories.form.happened')} />
      {isAuthor ? (
        <VisibilityFields form={form} />
      ) : (
        <Field label={t('stories.form.visibility')}>
          <ListCard>
            <ListRow
              icon="people-outline"
              tint="event"
              title={t('stories.form.circle')}
              subtitle={t('stories.errors.visibility_author_only')}
            />
          </ListCard>
        </Field>
      )}
    </>
  );
}

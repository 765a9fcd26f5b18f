import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import {
  Banner,
  ConflictSheet,
  FormScreen,
  ProgressBar,
  Text,
  useLeaveGuard,
} from '@/components/ui';
import { useDeviceServices } from '@/lib/deviceServices';
import { useTranslation } from '@/lib/i18n';
import type { UploadProgress } from '@/lib/queries/photos';
import type { Story } from '@/lib/queries/stories';
import { useSaveStory } from '@/lib/queries/useSaveStory';
import { resumeStoryDraft, type DraftTarget } from '@/lib/stores/storyDrafts';
import { createStorySchema, toStoryFormValues, type StoryInput } from '@/utils/storyForm';

import { LeaveDraftSheet } from './LeaveDraftSheet';
import { StoryFormFields } from './StoryFormFields';
import { useDraftAutosave } from './useDraftAutosave';

function UploadStatus({ number, total, progress }: UploadProgress): ReactElement {
  const { t } = useTranslation();
  const label = t('photos.sending', { number, total });
  return (
    <View className="gap-1.5 px-4 pt-2">
      <ProgressBar label={label} progress={progress} />
      <Text variant="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

type StoryFormProps = {
  target: DraftTarget;
  /** The story to edit. Without it, the form creates one from `defaults`. */
  story?: Story;
  defaults?: Partial<StoryInput>;
};

/** Mount it only after the drafts have been restored from storage. */
export function StoryForm({ target, story, defaults = {} }: StoryFormProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  const isAuthor = story?.is_mine ?? true;
  const [resumedDraft] = useState(() => resumeStoryDraft(target, photoPicker));
  const [base, setBase] = useState(() => ({
    unchangedValues: toStoryFormValues(story ?? defaults),
    baseVersion: resumedDraft?.baseVersion ?? story?.version,
  }));
  const form = useForm({
    resolver: zodResolver(createStorySchema(t)),
    defaultValues: resumedDraft?.values ?? base.unchangedValues,
  });
  const { save, isPending, recordId, conflict, upload } = useSaveStory({
    target,
    story,
    resumedDraft,
  });
  const { hasDraft, deleteDraft } = useDraftAutosave(form, { target, recordId, isAuthor, ...base });
  const leaveGuard = useLeaveGuard(hasDraft);

  function handleSaved(saved: Story): void {
    deleteDraft();
    leaveGuard.leave(story ? undefined : () => router.replace(`/story/${saved.id}`));
  }

  function saveStory(input: StoryInput): void {
    save(input, {
      form,
      successMessage: t('stories.form.saved'),
      onSuccess: handleSaved,
      retry: form.handleSubmit(saveStory),
    });
  }

  function showLatest(latest: Story): void {
    const unchangedValues = toStoryFormValues(latest);
    setBase({ unchangedValues, baseVersion: latest.version });
    form.reset(unchangedValues);
    deleteDraft();
  }

  return (
    <FormScreen
      title={t(story ? 'stories.form.editTitle' : 'stories.form.newTitle')}
      submitLabel={t('stories.form.save')}
      onSubmit={form.handleSubmit(saveStory)}
      isSubmitting={isPending}
      secondaryAction={upload.progress && <UploadStatus {...upload.progress} />}
    >
      {resumedDraft && hasDraft && (
        <Banner icon="bookmark-outline" tint="event" message={t('stories.draft.resumed')} />
      )}
      {/* Text typed during a long upload would not be part of the save. */}
      <View className="gap-5" style={{ pointerEvents: isPending ? 'none' : 'auto' }}>
        <StoryFormFields
          form={form}
          isAuthor={isAuthor}
          isAnswer={target.questionId !== undefined}
          refusedUri={upload.refusedUri}
        />
      </View>
      <LeaveDraftSheet leaveGuard={leaveGuard} onDiscard={deleteDraft} />
      <ConflictSheet conflict={conflict} onShowLatest={showLatest} />
    </FormScreen>
  );
}

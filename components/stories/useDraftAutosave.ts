import { useEffect } from 'react';

import { useDeviceServices } from '@/lib/deviceServices';
import {
  deleteStoryDraft,
  getDraftKey,
  saveStoryDraft,
  useStoryDraftsStore,
  type StoryDraft,
} from '@/lib/stores/storyDrafts';
import type { StoryFormValues } from '@/utils/storyForm';

import type { StoryFormApi } from './StoryFormFields';

type AutosaveOptions = Omit<StoryDraft, 'values'> & { unchangedValues: StoryFormValues };

type DraftAutosave = { hasDraft: boolean; deleteDraft: () => void };

/** Stores the form on each change. A form that equals `unchangedValues` has no draft. */
export function useDraftAutosave(
  form: StoryFormApi,
  { target, recordId, baseVersion, isAuthor, unchangedValues }: AutosaveOptions,
): DraftAutosave {
  const { photoPicker } = useDeviceServices();
  const hasDraft = useStoryDraftsStore(({ drafts }) => getDraftKey(target) in drafts);

  useEffect(() => {
    const unchangedJson = JSON.stringify(unchangedValues);
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === unchangedJson) {
          deleteStoryDraft(target, photoPicker);
        } else {
          // A copy, because react-hook-form mutates `values`.
          saveStoryDraft({ target, recordId, baseVersion, isAuthor, values: JSON.parse(json) });
        }
      },
    });
  }, [form, target, recordId, baseVersion, isAuthor, unchangedValues, photoPicker]);

  return { hasDraft, deleteDraft: () => deleteStoryDraft(target, photoPicker) };
}

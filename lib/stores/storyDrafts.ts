import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from '@/lib/session/sessionStore';
import { chunkedStorage } from '@/services/chunkedStorage';
import type { LocalFile } from '@/services/device/fileUploader';
import type { PhotoPicker } from '@/services/device/photoPicker';
import type { FormPhoto, StoryFormValues } from '@/utils/storyForm';

/** What the editor was opened for. Each target has at most one draft. */
export type DraftTarget = {
  circleId: string;
  storyId?: string;
  personId?: string;
  questionId?: string;
};

export type StoryDraft = {
  target: DraftTarget;
  /** Kept so that a save whose response was lost adds no second story after a restart. */
  recordId: string;
  /** The version that the edit started from, so that a later change by another member conflicts. */
  baseVersion?: number;
  values: StoryFormValues;
};

type StoryDraftsState = { drafts: Record<string, StoryDraft> };

export const useStoryDraftsStore = create<StoryDraftsState>()(
  persist(() => ({ drafts: {} }), {
    name: 'rowan.storyDrafts',
    storage: createJSONStorage(() => chunkedStorage),
  }),
);

onSignOut(() => useStoryDraftsStore.setState({ drafts: {} }));

export function useAreDraftsRestored(): boolean {
  const { onFinishHydration, hasHydrated } = useStoryDraftsStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

export function getDraftKey({ circleId, storyId, personId, questionId }: DraftTarget): string {
  return [circleId, storyId, personId, questionId].join('/');
}

export function getStoryDraft(target: DraftTarget): StoryDraft | undefined {
  return useStoryDraftsStore.getState().drafts[getDraftKey(target)];
}

export function saveStoryDraft(draft: StoryDraft): void {
  useStoryDraftsStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [getDraftKey(draft.target)]: draft },
  }));
}

export function getPickedFiles(photos: FormPhoto[]): LocalFile[] {
  return photos.filter((photo) => 'uri' in photo);
}

/** Also deletes the draft's copies of picked photos. */
export function deleteStoryDraft(target: DraftTarget, photoPicker: PhotoPicker): void {
  const { [getDraftKey(target)]: draft, ...otherDrafts } = useStoryDraftsStore.getState().drafts;
  if (draft) {
    useStoryDraftsStore.setState({ drafts: otherDrafts });
    getPickedFiles(draft.values.photos).forEach((file) => photoPicker.deletePhoto(file));
  }
}

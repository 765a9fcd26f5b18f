import { randomUUID } from 'expo-crypto';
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
  /** Identifies a new story that began as an edit of this story, since deleted. */
  deletedStoryId?: string;
};

export type StoryDraft = {
  target: DraftTarget;
  /** Kept so that a save whose response was lost adds no second story after a restart. */
  recordId: string;
  /** The version that the edit started from, so that a later change by another member conflicts. */
  baseVersion?: number;
  isAuthor: boolean;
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

export function getDraftKey(target: DraftTarget): string {
  const { circleId, storyId, personId, questionId, deletedStoryId } = target;
  return [circleId, storyId, personId, questionId, deletedStoryId].join('/');
}

export function getStoryDraft(target: DraftTarget): StoryDraft | undefined {
  return useStoryDraftsStore.getState().drafts[getDraftKey(target)];
}

/** Returns the target's draft with the current URIs of its picked photos. */
export function resumeStoryDraft(
  target: DraftTarget,
  photoPicker: PhotoPicker,
): StoryDraft | undefined {
  const draft = getStoryDraft(target);
  if (!draft) {
    return undefined;
  }
  const photos = draft.values.photos.map((photo) =>
    'uri' in photo ? photoPicker.resolvePhoto(photo) : photo,
  );
  return { ...draft, values: { ...draft.values, photos } };
}

export function saveStoryDraft(draft: StoryDraft): void {
  useStoryDraftsStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [getDraftKey(draft.target)]: draft },
  }));
}

export function getPickedFiles(photos: FormPhoto[]): LocalFile[] {
  return photos.filter((photo) => 'uri' in photo);
}

function removeDraftEntry(target: DraftTarget): void {
  const drafts = { ...useStoryDraftsStore.getState().drafts };
  delete drafts[getDraftKey(target)];
  useStoryDraftsStore.setState({ drafts });
}

/** Also deletes the draft's copies of picked photos. */
export function deleteStoryDraft(target: DraftTarget, photoPicker: PhotoPicker): void {
  const draft = getStoryDraft(target);
  if (draft) {
    removeDraftEntry(target);
    getPickedFiles(draft.values.photos).forEach((file) => photoPicker.deletePhoto(file));
  }
}

/**
 * Handles the draft of a story that answers 404. The author's becomes a new story's draft.
 * Another member's is deleted, because the story may have become private.
 */
export function evictStoryDraft(target: DraftTarget, photoPicker: PhotoPicker): void {
  const draft = getStoryDraft(target);
  if (!draft?.isAuthor) {
    deleteStoryDraft(target, photoPicker);
    return;
  }
  saveStoryDraft({
    target: { circleId: target.circleId, deletedStoryId: target.storyId },
    recordId: randomUUID(),
    isAuthor: true,
    values: { ...draft.values, photos: getPickedFiles(draft.values.photos) },
  });
  removeDraftEntry(target);
}

import { getFieldErrorCodes } from '@/lib/errors';
import { getPickedFiles, type DraftTarget, type StoryDraft } from '@/lib/stores/storyDrafts';
import {
  createStory,
  getStory,
  listMembers,
  listPeople,
  updateStory,
  type StoryRead,
} from '@/services/api';
import type { StoryInput } from '@/utils/storyForm';

import { usePhotoUpload, type PhotoUpload } from './photos';
import { cacheStory, getStoryDependentKeys } from './storyCache';
import { useRecordSave, type RecordSave } from './useRecordSave';

type StoryBody = Omit<StoryInput, 'photos'> & { photo_ids: string[] };

type SaveStoryOptions = {
  target: DraftTarget;
  /** The latest known state of the story being edited. */
  story?: StoryRead;
  resumedDraft?: StoryDraft;
};

type StorySave = RecordSave<StoryInput, StoryRead> & { upload: PhotoUpload };

/** A draft can outlive a tagged person or a viewer's membership, and the form cannot show them. */
async function removeMissingIds(circleId: string, body: StoryBody): Promise<StoryBody> {
  const path = { circle_id: circleId };
  const [people, members] = await Promise.all([listPeople({ path }), listMembers({ path })]);
  return {
    ...body,
    person_ids: body.person_ids.filter((id) => people.data.some((person) => person.id === id)),
    viewer_ids: body.viewer_ids.filter((id) => members.data.some(({ user_id }) => user_id === id)),
  };
}

/** Uploads the picked photos, then creates or updates the story in one request. */
export function useSaveStory({ target, story, resumedDraft }: SaveStoryOptions): StorySave {
  const { circleId, personId, questionId } = target;
  const upload = usePhotoUpload();
  const path = { circle_id: circleId };
  const question =
    personId && questionId ? { question_id: questionId, question_person_id: personId } : {};

  async function buildBody({ photos, ...fields }: StoryInput): Promise<StoryBody> {
    const uploadedIds = await upload.uploadPhotos(getPickedFiles(photos));
    // Another member may have deleted a stored photo since the form was opened.
    const photoIds = photos
      .filter((photo) => 'uri' in photo || story?.photos.some(({ id }) => id === photo.id))
      .map((photo) => ('uri' in photo ? uploadedIds[photo.uri] : photo.id));
    return { ...fields, photo_ids: photoIds };
  }

  async function sendStory(
    input: StoryInput,
    send: (body: StoryBody) => Promise<{ data: StoryRead }>,
  ): Promise<StoryRead> {
    const body = await buildBody(input);
    try {
      return (await send(body)).data;
    } catch (error) {
      const fieldCodes = getFieldErrorCodes(error);
      if (fieldCodes.person_ids || fieldCodes.viewer_ids) {
        return (await send(await removeMissingIds(circleId, body))).data;
      }
      if (fieldCodes.photo_ids) {
        upload.resetUploads();
      }
      throw error;
    }
  }

  const recordSave = useRecordSave<StoryInput, StoryRead>({
    record: story && { id: story.id, version: resumedDraft?.baseVersion ?? story.version },
    resumedId: resumedDraft?.recordId,
    create: ({ id, ...input }) =>
      sendStory(input, (body) => createStory({ path, body: { ...body, ...question, id } })),
    update: (id, { version, ...input }) =>
      sendStory(input, (body) =>
        updateStory({ path: { ...path, story_id: id }, body: { ...body, version } }),
      ),
    fetchLatest: async (id) => (await getStory({ path: { ...path, story_id: id } })).data,
    invalidates: getStoryDependentKeys(circleId),
    onRecord: (saved) => cacheStory(circleId, saved),
  });
  return { ...recordSave, upload };
}

import { createFakePhotoPicker } from '@/test-support/fakes/photoPicker';
import { toStoryFormValues } from '@/utils/storyForm';

import {
  evictStoryDraft,
  resumeStoryDraft,
  saveStoryDraft,
  useStoryDraftsStore,
} from './storyDrafts';

const target = { circleId: 'circle-1', storyId: 'pie' };
const pickedPhoto = { uri: 'file:///old/lake.jpg', name: 'lake.jpg', mimeType: 'image/jpeg' };

function saveEditDraft(isAuthor: boolean) {
  const values = toStoryFormValues({ title: 'Pie', photos: [{ id: 'stored' }, pickedPhoto] });
  saveStoryDraft({ target, recordId: 'pie', baseVersion: 3, isAuthor, values });
}

beforeEach(() => useStoryDraftsStore.setState({ drafts: {} }));

it('resumes a draft with the current URIs of its picked photos', () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.resolvePhoto.mockReturnValue({ ...pickedPhoto, uri: 'file:///new/lake.jpg' });
  saveEditDraft(true);

  const draft = resumeStoryDraft(target, photoPicker);

  expect(draft?.values.photos).toMatchObject([{ id: 'stored' }, { uri: 'file:///new/lake.jpg' }]);
});

it("keeps the author's edit of a deleted story as a new story", () => {
  const photoPicker = createFakePhotoPicker();
  saveEditDraft(true);

  evictStoryDraft(target, photoPicker);

  expect(Object.values(useStoryDraftsStore.getState().drafts)).toEqual([
    {
      target: { circleId: 'circle-1', deletedStoryId: 'pie' },
      recordId: expect.not.stringMatching('pie'),
      isAuthor: true,
      values: expect.objectContaining({ title: 'Pie', photos: [pickedPhoto] }),
    },
  ]);
  expect(photoPicker.deletePhoto).not.toHaveBeenCalled();
});

it("deletes another member's edit of a story that they cannot read", () => {
  saveEditDraft(false);

  evictStoryDraft(target, createFakePhotoPicker());

  expect(useStoryDraftsStore.getState().drafts).toEqual({});
});

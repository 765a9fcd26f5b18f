import { z } from 'zod';

import type { Translate } from '@/constants/locales';
import { MAX_STORY_LENGTH, MAX_STORY_TITLE_LENGTH } from '@/constants/storyLimits';

import type { DateValue } from './dateValue';
import { createDateValueSchema, toDateValueDraft, type DateValueDraft } from './dateValueDraft';

export const storyKinds = ['memory', 'milestone', 'tradition'] as const;

/** A photo on the server, or a picked file that saving will upload. */
export type FormPhoto = { id: string } | { uri: string; name: string; mimeType: string };

export type StoryInput = {
  title: string;
  body: string;
  kind: (typeof storyKinds)[number];
  happened: DateValue | null;
  visibility: 'circle' | 'private';
  person_ids: string[];
  viewer_ids: string[];
  photos: FormPhoto[];
};

export type StoryFormValues = Omit<StoryInput, 'happened'> & { happened: DateValueDraft };

export function toStoryFormValues(story: Partial<StoryInput>): StoryFormValues {
  return {
    title: story.title ?? '',
    body: story.body ?? '',
    kind: story.kind ?? 'memory',
    happened: toDateValueDraft(story.happened),
    visibility: story.visibility ?? 'circle',
    person_ids: story.person_ids ?? [],
    viewer_ids: story.viewer_ids ?? [],
    photos: story.photos ?? [],
  };
}

// The inputs have no maxLength, which would cut a pasted text without a word.
function createTextSchema(limit: number, t: Translate): z.ZodString {
  return z
    .string()
    .trim()
    .max(limit, {
      error: ({ input }) => t('stories.form.tooLong', { limit, length: String(input).length }),
    });
}

export function createStorySchema(t: Translate): z.ZodType<StoryInput, StoryFormValues> {
  return z.object({
    title: createTextSchema(MAX_STORY_TITLE_LENGTH, t).min(1, t('stories.form.titleRequired')),
    body: createTextSchema(MAX_STORY_LENGTH, t),
    kind: z.enum(storyKinds),
    happened: createDateValueSchema(t),
    visibility: z.enum(['circle', 'private']),
    person_ids: z.array(z.string()),
    viewer_ids: z.array(z.string()),
    photos: z.array(z.custom<FormPhoto>()),
  });
}

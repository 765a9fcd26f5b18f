import type { StoryPage, StoryRead } from '@/services/api';

/** Returns a story by the test user as the API does, with `overrides` applied. */
export function createTestStory(overrides: Partial<StoryRead> = {}): StoryRead {
  return {
    id: 'pie',
    version: 1,
    title: 'The Sunday apple pie',
    body: 'She never wrote the recipe down.',
    kind: 'memory',
    happened: null,
    visibility: 'circle',
    author_id: 'user-1',
    author_name: 'Anna Smith',
    created_at: '2027-01-05T12:00:00Z',
    updated_at: '2027-01-05T12:00:00Z',
    person_ids: [],
    viewer_ids: [],
    photos: [],
    is_mine: true,
    can_edit: true,
    ...overrides,
  };
}

export function createStoryPage(items: StoryRead[], nextCursor: string | null = null): StoryPage {
  return { items, next_cursor: nextCursor, total_count: items.length };
}

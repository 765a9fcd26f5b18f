// The server enforces the same values.
export const MAX_STORY_TITLE_LENGTH = 200;
export const MAX_STORY_LENGTH = 50_000;
export const MAX_PHOTOS_PER_STORY = 10;
export const MAX_STORY_SEARCH_LENGTH = 200;

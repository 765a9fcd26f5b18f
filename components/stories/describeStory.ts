import type { IconName } from '@/components/ui';
import type { Tint } from '@/constants/palette';
import type { Locale, Translate } from '@/lib/i18n';
import type { Story } from '@/lib/queries/stories';
import type { StoryKind } from '@/services/api';
import { formatDateValue, formatDateValueYear } from '@/utils/dateValue';
import { joinDetails } from '@/utils/text';

/** More than three lines hold at any width, and far less than a whole story to lay out. */
const EXCERPT_LENGTH = 400;

export const storyKindStyles: Record<StoryKind, { icon: IconName; tint: Tint }> = {
  memory: { icon: 'book-outline', tint: 'holiday' },
  milestone: { icon: 'flag-outline', tint: 'anniversary' },
  tradition: { icon: 'repeat-outline', tint: 'event' },
};

/** "1962", "around 1955" or "since 1962". A date without a year is given in full. */
function describeYear({ kind, happened }: Story, t: Translate, locale: Locale): string {
  if (!happened) {
    return '';
  }
  const { year, precision } = happened;
  if (!year) {
    return formatDateValue(happened, t, locale);
  }
  if (kind === 'tradition') {
    return t(precision === 'approx_year' ? 'stories.sinceAround' : 'stories.since', { year });
  }
  return formatDateValueYear(happened, t);
}

/** "Tradition · since 1962" */
export function describeKindAndYear(story: Story, t: Translate, locale: Locale): string {
  return joinDetails([t(`stories.kinds.${story.kind}`), describeYear(story, t, locale)]);
}

/** "Memory · 12 June 1955" */
export function describeKindAndDate(story: Story, t: Translate, locale: Locale): string {
  if (!story.happened?.month) {
    return describeKindAndYear(story, t, locale);
  }
  return joinDetails([
    t(`stories.kinds.${story.kind}`),
    formatDateValue(story.happened, t, locale),
  ]);
}

export function describeAuthor({ is_mine, author_name }: Story, t: Translate): string {
  if (is_mine) {
    return t('stories.byYou');
  }
  return author_name ? t('stories.byAuthor', { name: author_name }) : t('stories.formerMember');
}

export function getExcerpt({ body }: Story): string {
  return body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
}

/** Explains why the viewer cannot change `story`. */
export function describeEditRefusal(story: Story, t: Translate): string {
  const isPrivate = story.visibility === 'private';
  return t(isPrivate ? 'stories.errors.private_story_author_only' : 'stories.page.cannotEdit');
}

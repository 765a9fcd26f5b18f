import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCurrentUser } from '@/lib/queries/me';
import type { Story } from '@/lib/queries/stories';

import { useMemberNames } from './useMemberNames';

/** Names the other readers of a private story. */
export function PrivacyNote({ story }: { story: Story }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const readerIds = story.author_id ? [story.author_id, ...story.viewer_ids] : story.viewer_ids;
  const otherReaderIds = readerIds.filter((id) => id !== user.id);
  const names = useMemberNames(otherReaderIds);

  function describeReaders(): string {
    if (otherReaderIds.length === 0) {
      return t('stories.page.onlyYou');
    }
    return names ? t('stories.page.readers', { names }) : t('stories.page.chosenReaders');
  }

  return <Banner icon="lock-closed" tint="birthday" message={describeReaders()} />;
}

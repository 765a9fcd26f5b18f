import type { ReactElement } from 'react';

import { Banner, Button, ConfirmSheet, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSignOut } from '@/lib/queries/auth';
import { useStoryDraftsStore } from '@/lib/stores/storyDrafts';
import { joinDetails } from '@/utils/text';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const sheet = useSheet();
  const drafts = useStoryDraftsStore((state) => state.drafts);
  const draftTitles = Object.values(drafts).map(
    ({ values }) => values.title.trim() || t('stories.draft.untitled'),
  );
  const hasDrafts = draftTitles.length > 0;
  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        variant="secondary"
        icon="log-out-outline"
        onPress={sheet.open}
        isLoading={signOut.isPending}
        className="mt-2"
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t(`settings.signOut.${hasDrafts ? 'confirmWithDrafts' : 'confirm'}`)}
        isDestructive={hasDrafts}
        onConfirm={() => signOut.mutate()}
      >
        {hasDrafts && (
          <Banner
            icon="pencil-outline"
            tint="anniversary"
            title={t('settings.signOut.draftWarning', { count: draftTitles.length })}
            message={joinDetails(draftTitles)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

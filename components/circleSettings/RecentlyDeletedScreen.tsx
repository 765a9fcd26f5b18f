import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ListCardItem,
  ListRow,
  QueryState,
  Screen,
  ScreenHeader,
  ScreenList,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDeletedRecords, useRestoreRecord } from '@/lib/queries/deletedRecords';
import { showToast } from '@/lib/stores/toast';
import { useToday } from '@/lib/useToday';
import type { DeletedRecordRead } from '@/services/api';
import { getDaysBetween, toCalendarDate } from '@/utils/calendarDate';

const TYPE_STYLES = {
  person: { icon: 'person-outline', tint: 'birthday' },
  date: { icon: 'calendar-outline', tint: 'holiday' },
  story: { icon: 'book-outline', tint: 'anniversary' },
} as const;

function DeletedRecordRow({ record }: { record: DeletedRecordRead }): ReactElement {
  const { t } = useTranslation();
  const restoreRecord = useRestoreRecord();
  const remainingDayCount = getDaysBetween(useToday(), toCalendarDate(new Date(record.purge_at)));
  const title = record.title || t('sharing.deleted.untitled');

  function showResult({ skippedRelationCount }: { skippedRelationCount: number }): void {
    const message =
      skippedRelationCount === 0
        ? t('sharing.deleted.restored')
        : t('people.restoredWithoutRelations', { name: title, count: skippedRelationCount });
    showToast({ message, tone: 'success' });
  }

  function restore(): void {
    if (record.can_restore) {
      restoreRecord.mutate(record, { onSuccess: showResult });
    } else {
      showToast({ message: t('sharing.deleted.notAllowed'), tone: 'info' });
    }
  }

  return (
    <ListRow
      {...TYPE_STYLES[record.type]}
      title={title}
      subtitle={t('sharing.deleted.daysLeft', { count: Math.max(remainingDayCount, 1) })}
      action={
        <Button
          label={t('sharing.deleted.restore')}
          aria-label={t('sharing.deleted.restoreLabel', {
            title,
            type: t(`sharing.deleted.types.${record.type}`),
          })}
          variant="text"
          size="small"
          isLoading={restoreRecord.isPending}
          onPress={restore}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const recordsQuery = useDeletedRecords();

  function renderRecords(records: DeletedRecordRead[]): ReactElement {
    if (records.length === 0) {
      return (
        <EmptyState
          icon="trash-outline"
          tint="neutral"
          title={t('sharing.deleted.emptyTitle')}
          message={t('sharing.deleted.introduction')}
        />
      );
    }
    return (
      <ScreenList
        data={records}
        keyExtractor={(record) => record.id}
        onRefresh={recordsQuery.refetch}
        ListHeaderComponent={
          <Text className="mb-3 px-1 text-text-muted">{t('sharing.deleted.introduction')}</Text>
        }
        renderItem={({ item: record, index }) => (
          <ListCardItem index={index} count={records.length}>
            <DeletedRecordRow record={record} />
          </ListCardItem>
        )}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('sharing.deleted.title')} />}>
      <QueryState query={recordsQuery} className="px-5">
        {renderRecords}
      </QueryState>
    </Screen>
  );
}

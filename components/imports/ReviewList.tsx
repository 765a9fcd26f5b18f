import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, FilterPills, IconCircle, ListCardItem, ScreenList, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ImportMatchRead, ImportPreview } from '@/services/api';

import { describeCounts, describeOmittedContent, describeProblem } from './describeImport';
import { MatchCard } from './MatchCard';
import { ProblemRow } from './ProblemRow';
import { SummaryRow } from './SummaryRow';

const TABS = ['matches', 'newPeople', 'leftOut'] as const;

type ReviewTab = (typeof TABS)[number];

type ReviewListProps = {
  preview: ImportPreview;
  matches: ImportMatchRead[];
  /** The number of people that the current decisions add. */
  personCount: number;
  onMatchChange: (match: ImportMatchRead) => void;
};

export function ReviewList({
  preview,
  matches,
  personCount,
  onMatchChange,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const counts = {
    matches: matches.length,
    newPeople: preview.new_person_count,
    leftOut: preview.omitted.length + preview.problem_count,
  };
  const tabs = TABS.filter((tab) => counts[tab] > 0);
  const [activeTab, setActiveTab] = useState<ReviewTab>(tabs[0]);

  const problemTexts = [
    ...preview.problems.map((problem) => describeProblem(problem, t)),
    ...preview.omitted.map((content) => describeOmittedContent(content, t)),
  ];
  const rows = { matches, newPeople: preview.new_people, leftOut: problemTexts }[activeTab];
  const unlistedCount = counts[activeTab] - rows.length;

  function renderRow(row: (typeof rows)[number], index: number): ReactElement {
    if ('record_index' in row) {
      return <MatchCard match={row} onChange={onMatchChange} />;
    }
    return (
      <ListCardItem index={index} count={rows.length}>
        {'full_name' in row ? <SummaryRow person={row} /> : <ProblemRow {...row} />}
      </ListCardItem>
    );
  }

  const header = (
    <View className="gap-3 pb-3">
      <Card tint="event" className="flex-row items-center gap-3">
        <IconCircle name="people-outline" tint="surface" />
        <View className="flex-1">
          <Text variant="section" role="heading">
            {personCount > 0
              ? t('imports.review.newPersonCount', { count: personCount })
              : t('imports.review.nobodyNew')}
          </Text>
          <Text variant="secondary">
            {describeCounts(preview, t) || t('imports.review.nothingSavedYet')}
          </Text>
        </View>
      </Card>
      <FilterPills
        options={tabs.map((tab) => ({
          value: tab,
          label: t(`imports.review.tabs.${tab}`),
          count: counts[tab],
        }))}
        value={activeTab}
        onChange={setActiveTab}
      />
      {activeTab === 'matches' && <Text variant="secondary">{t('imports.match.hint')}</Text>}
    </View>
  );

  return (
    <ScreenList<(typeof rows)[number]>
      data={rows}
      keyExtractor={(_row, index) => `${activeTab}-${index}`}
      getItemType={() => activeTab}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={
        unlistedCount > 0 ? (
          <Text variant="secondary" className="pt-3 text-center">
            {t('imports.review.more', { number: unlistedCount })}
          </Text>
        ) : null
      }
    />
  );
}

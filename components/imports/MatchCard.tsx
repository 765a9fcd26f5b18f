import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, ChoiceChips, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ImportMatchRead } from '@/services/api';

import { SummaryRow } from './SummaryRow';

type MatchCardProps = { match: ImportMatchRead; onChange: (match: ImportMatchRead) => void };

export function MatchCard({ match, onChange }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="mb-3 px-0">
      <Text variant="label" className="px-4 pb-1">
        {t(`imports.match.kinds.${match.kind}`)}
      </Text>
      <SummaryRow person={match.record} note={t('imports.match.imported')} />
      <SummaryRow person={match.person} note={t('imports.match.existing')} />
      <View className="px-4 pt-2">
        <ChoiceChips
          label={t('imports.match.question', { name: match.record.full_name })}
          isLabelHidden
          options={[
            { value: 'same', label: t('imports.match.same') },
            { value: 'new', label: t('imports.match.different') },
          ]}
          value={match.is_same_person ? 'same' : 'new'}
          onChange={(value) => onChange({ ...match, is_same_person: value === 'same' })}
        />
      </View>
    </Card>
  );
}

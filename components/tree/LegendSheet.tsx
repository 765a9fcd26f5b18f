import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Card, Sheet, Text, type SheetController } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { BranchBadge } from './BranchButton';
import { EdgeLine } from './EdgeLine';

const LEGEND_KINDS = [
  'biological',
  'unmarried',
  'divorced',
  'step',
  'adopted',
  'twin',
  'placeholder',
] as const;

const LINE_SAMPLE = 'M2 10H54';
const TWIN_SAMPLE = 'M4 16V11Q4 5 10 5H46Q52 5 52 11V16';

function LegendRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <View aria-hidden className="w-14 items-center">
        {children}
      </View>
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

export function LegendSheet({ sheet }: { sheet: SheetController }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheet} title={t('tree.legend.title')} message={t('tree.legend.hint')}>
      <Card className="gap-3">
        {LEGEND_KINDS.map((kind) => (
          <LegendRow key={kind} label={t(`tree.legend.${kind}`)}>
            <Svg width={56} height={20}>
              <EdgeLine kind={kind} path={kind === 'twin' ? TWIN_SAMPLE : LINE_SAMPLE} />
            </Svg>
          </LegendRow>
        ))}
        <LegendRow label={t('tree.legend.more')}>
          <BranchBadge personCount={3} />
        </LegendRow>
      </Card>
    </Sheet>
  );
}

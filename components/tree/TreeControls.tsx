import type { ReactElement } from 'react';

import { IconButton, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { LegendSheet } from './LegendSheet';
import { Toolbar } from './Toolbar';

type TreeControlsProps = { isList: boolean; onToggleList: () => void; onRecentre: () => void };

export function TreeControls({
  isList,
  onToggleList,
  onRecentre,
}: TreeControlsProps): ReactElement {
  const { t } = useTranslation();
  const legendSheet = useSheet();
  return (
    <>
      <Toolbar side="left">
        <IconButton
          icon="locate-outline"
          variant="plain"
          label={t('tree.controls.recentre')}
          onPress={onRecentre}
        />
        <IconButton
          icon={isList ? 'git-network-outline' : 'list-outline'}
          variant="plain"
          label={t(isList ? 'tree.controls.showTree' : 'tree.controls.showList')}
          onPress={onToggleList}
        />
        <IconButton
          icon="help-circle-outline"
          variant="plain"
          label={t('tree.legend.title')}
          onPress={legendSheet.open}
        />
      </Toolbar>
      <LegendSheet sheet={legendSheet} />
    </>
  );
}

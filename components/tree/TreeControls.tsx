import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { LegendSheet } from './LegendSheet';
import { Toolbar } from './Toolbar';

type CanvasControlsProps = { onShowList: () => void; onRecentre: () => void };

export function CanvasControls({ onShowList, onRecentre }: CanvasControlsProps): ReactElement {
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
          icon="list-outline"
          variant="plain"
          label={t('tree.controls.showList')}
          onPress={onShowList}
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

type ListControlsProps = { onShowTree: () => void; onRecentre?: () => void };

/** A bar under the list, since floating buttons would cover its rows. */
export function ListControls({ onShowTree, onRecentre }: ListControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 border-t border-border px-5 py-2">
      <Button
        variant="secondary"
        size="small"
        icon="git-network-outline"
        label={t('tree.controls.showTree')}
        onPress={onShowTree}
        className="flex-1"
      />
      {onRecentre && (
        <IconButton
          icon="locate-outline"
          label={t('tree.controls.recentre')}
          onPress={onRecentre}
        />
      )}
    </View>
  );
}

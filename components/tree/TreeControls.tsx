import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Pill, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';

import { LegendSheet } from './LegendSheet';
import { PeopleSheet } from './PeopleSheet';
import { Toolbar } from './Toolbar';

type TreeControlsProps = {
  isList: boolean;
  hasViewControls: boolean;
  unlinkedPeople: Person[];
  onToggleList: () => void;
  onRecentre: () => void;
  onSelectUnlinked: (personId: string) => void;
};

/** The buttons that float over the tree. */
export function TreeControls(props: TreeControlsProps): ReactElement {
  const { isList, unlinkedPeople } = props;
  const { t } = useTranslation();
  const legendSheet = useSheet();
  const unlinkedSheet = useSheet();
  return (
    <>
      {props.hasViewControls && (
        <Toolbar side="left">
          <IconButton
            icon="locate-outline"
            variant="plain"
            label={t('tree.controls.recentre')}
            onPress={props.onRecentre}
          />
          <IconButton
            icon={isList ? 'git-network-outline' : 'list-outline'}
            variant="plain"
            label={t(isList ? 'tree.controls.showTree' : 'tree.controls.showList')}
            onPress={props.onToggleList}
          />
          <IconButton
            icon="help-circle-outline"
            variant="plain"
            label={t('tree.legend.title')}
            onPress={legendSheet.open}
          />
        </Toolbar>
      )}
      {unlinkedPeople.length > 0 && (
        <View className="absolute right-5 top-1">
          <Pill
            icon="link-outline"
            label={t('tree.unlinked.button', { count: unlinkedPeople.length })}
            onPress={unlinkedSheet.open}
          />
        </View>
      )}
      <LegendSheet sheet={legendSheet} />
      <PeopleSheet
        sheet={unlinkedSheet}
        title={t('tree.unlinked.title')}
        people={unlinkedPeople}
        onSelect={props.onSelectUnlinked}
      />
    </>
  );
}

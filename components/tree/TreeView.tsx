import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CircleHeader } from '@/components/circles/CircleHeader';
import {
  openAddRelative,
  roleDetails,
  type RelativeRole,
} from '@/components/relations/relativeRoles';
import { IconButton, Screen, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import type { Family } from '@/lib/queries/relations';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { getPersonName } from '@/utils/personName';

import { FirstRelativePrompt } from './FirstRelativePrompt';
import { PeopleSheet } from './PeopleSheet';
import { PersonActionsSheet } from './PersonActionsSheet';
import { TreeCanvas } from './TreeCanvas';
import { CanvasControls, ListControls } from './TreeControls';
import { TreeList } from './TreeList';
import { UnlinkedPeople } from './UnlinkedPeople';
import { useTreeLayout } from './useTreeLayout';

type TreeViewProps = { family: Family; focus: Person };

export function TreeView({ family, focus }: TreeViewProps): ReactElement {
  const { t } = useTranslation();
  const isFamilyCircle = useActiveCircle().type === 'family';
  const { layout, target, expandBranch, recentre } = useTreeLayout(family, focus.id);
  const [isList, setIsList] = useState(false);
  const [menuPerson, setMenuPerson] = useState<Person>();
  const menuSheet = useSheet();
  const searchSheet = useSheet();
  const { index, people, peopleById } = family;

  const openCard = useCallback(
    (personId: string) => {
      if (index.isPlaceholder(personId)) {
        openAddRelative(index.getChildIds(personId)[0]);
      } else {
        router.push(`/person/${personId}`);
      }
    },
    [index],
  );

  const { open: openMenuSheet } = menuSheet;
  const openMenu = useCallback(
    (personId: string) => {
      void impactAsync();
      setMenuPerson(peopleById.get(personId));
      openMenuSheet();
    },
    [peopleById, openMenuSheet],
  );

  /** Without `personId`, the tree returns to the viewer, or asks which person they are. */
  function centreOn(personId: string | undefined): void {
    router.setParams({ personId });
    recentre();
  }

  function centreOnViewer(): void {
    centreOn(undefined);
  }

  /** Opens the branch that will hold the new relative, so that they are in view on return. */
  function addRelative(personId: string, role: RelativeRole): void {
    if (layout.cards.some((card) => card.personId === personId)) {
      const isBelow = ['partner', 'child'].includes(roleDetails[role].kind);
      expandBranch({ personId, direction: isBelow ? 'down' : 'up' });
    }
    openAddRelative(personId, role);
  }

  const headerActions = (
    <View className="flex-row gap-2">
      <IconButton
        icon="search-outline"
        label={t('tree.controls.search')}
        onPress={searchSheet.open}
      />
      <IconButton
        icon="person-add-outline"
        label={t('tree.menu.addRelative')}
        onPress={() => openAddRelative(focus.id)}
      />
    </View>
  );
  const subtitle = focus.is_me ? undefined : t('tree.around', { name: getPersonName(focus) });
  const content = { family, layout, onPress: openCard, onLongPress: openMenu };

  return (
    <Screen
      isScrollable={false}
      header={<CircleHeader title={t('tree.title')} subtitle={subtitle} action={headerActions} />}
    >
      {isFamilyCircle && <UnlinkedPeople family={family} focusId={focus.id} onSelect={openMenu} />}
      {isList ? (
        <>
          <TreeList {...content} />
          <ListControls
            onShowTree={() => setIsList(false)}
            onRecentre={focus.is_me ? undefined : centreOnViewer}
          />
        </>
      ) : (
        <View className="flex-1">
          <TreeCanvas {...content} focusId={focus.id} target={target} onExpand={expandBranch} />
          {(layout.cards.length > 1 || !focus.is_me) && (
            <CanvasControls onShowList={() => setIsList(true)} onRecentre={centreOnViewer} />
          )}
        </View>
      )}
      {isFamilyCircle && layout.cards.length === 1 && <FirstRelativePrompt personId={focus.id} />}
      <PeopleSheet
        sheet={searchSheet}
        title={t('tree.controls.search')}
        people={people}
        onSelect={centreOn}
      />
      {menuPerson && (
        <PersonActionsSheet
          sheet={menuSheet}
          person={menuPerson}
          onAddRelative={addRelative}
          onCentre={centreOn}
        />
      )}
    </Screen>
  );
}

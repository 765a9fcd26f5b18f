import { Fragment, useCallback, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Family } from '@/lib/queries/relations';
import { getPersonShortName } from '@/utils/personName';
import type { Branch, TreeCard, TreeLayout } from '@/utils/treeLayout';
import { isCardInRange, listTiles, type Size } from '@/utils/treeLayout/tiles';

import { BranchButton } from './BranchButton';
import { DotGrid } from './DotGrid';
import { EdgeTile } from './EdgeTile';
import { PersonCard, PlaceholderCard, type CardActions } from './PersonCard';
import { Toolbar } from './Toolbar';
import { useTreeCamera, type CameraTarget } from './useTreeCamera';

const ZOOM_STEP = 1.4;

type TreeCanvasProps = CardActions & {
  family: Family;
  layout: TreeLayout;
  focusId: string;
  target: CameraTarget;
  onExpand: (branch: Branch) => void;
};

function MeasuredCanvas(props: TreeCanvasProps & { viewport: Size }): ReactElement {
  const { family, layout, focusId, target, viewport, onPress, onLongPress, onExpand } = props;
  const { t } = useTranslation();
  const { gesture, style, tileRange, zoomBy, consumeDrag } = useTreeCamera(
    layout,
    viewport,
    target,
  );

  // A card follows the pointer during a drag, so its release would otherwise count as a press.
  const handlePress = useCallback(
    (personId: string) => {
      if (!consumeDrag()) {
        onPress(personId);
      }
    },
    [onPress, consumeDrag],
  );

  function renderCard(card: TreeCard): ReactElement {
    const person = family.peopleById.get(card.personId);
    const branches = layout.collapsedBranches.filter(({ personId }) => personId === card.personId);
    return (
      <Fragment key={card.personId}>
        {person ? (
          <PersonCard
            card={card}
            person={person}
            isFocused={person.id === focusId}
            onPress={handlePress}
            onLongPress={onLongPress}
          />
        ) : (
          <PlaceholderCard card={card} onPress={handlePress} />
        )}
        {branches.map((branch) => (
          <BranchButton
            key={branch.direction}
            branch={branch}
            card={card}
            name={person ? getPersonShortName(person) : t('tree.unknownParent')}
            onPress={() => onExpand(branch)}
          />
        ))}
      </Fragment>
    );
  }

  const { width, height } = layout;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="absolute inset-0 overflow-hidden">
          <Animated.View style={[{ width, height, transformOrigin: 'left top' }, style]}>
            {listTiles(tileRange).map(({ key, ...tile }) => (
              <EdgeTile key={key} {...tile} edges={layout.edges} />
            ))}
            {layout.cards.filter((card) => isCardInRange(card, tileRange)).map(renderCard)}
          </Animated.View>
        </View>
      </GestureDetector>
      {layout.cards.length > 1 && (
        <Toolbar side="right">
          <IconButton
            icon="remove"
            variant="plain"
            label={t('tree.controls.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            variant="plain"
            label={t('tree.controls.zoomIn')}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </Toolbar>
      )}
    </>
  );
}

/** The pannable tree. It mounts only the cards and edges that are near the viewport. */
export function TreeCanvas(props: TreeCanvasProps): ReactElement {
  const [viewport, setViewport] = useState<Size>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === viewport?.width && height === viewport.height;
    // A tab that is covered by another screen can report no size.
    if (width > 0 && !isUnchanged) {
      setViewport({ width, height });
    }
  }

  return (
    <View testID="tree-canvas" className="flex-1" onLayout={handleLayout}>
      <DotGrid />
      {viewport && <MeasuredCanvas {...props} viewport={viewport} />}
    </View>
  );
}

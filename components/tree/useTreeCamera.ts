import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TreeCard, TreeLayout } from '@/utils/treeLayout';
import {
  clampValue,
  computeDefaultScale,
  findCentralPersonId,
  frameCard,
  getPanLimits,
  zoomCamera,
} from '@/utils/treeLayout/camera';
import { computeTileRange, type Camera, type Size, type TileRange } from '@/utils/treeLayout/tiles';

/** The person to bring into view. A new object moves the camera again. */
export type CameraTarget = { personId: string; keepsZoom: boolean };

type TreeCamera = {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  tileRange: TileRange;
  zoomBy: (factor: number) => void;
  /** Returns whether the last touch moved the tree, and forgets it. */
  consumeDrag: () => boolean;
};

function findCard({ cards }: TreeLayout, personId: string | undefined): TreeCard {
  return cards.find((card) => card.personId === personId) ?? cards[0];
}

/** Pans and zooms on the UI thread. React renders only when the set of visible tiles changes. */
export function useTreeCamera(
  layout: TreeLayout,
  viewport: Size,
  target: CameraTarget,
): TreeCamera {
  const { width, height } = layout;
  const [initial] = useState(() => frameTarget(computeDefaultScale(layout, viewport)));
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);
  const isDragged = useSharedValue(false);
  /** Whether the user has panned or zoomed since the camera last moved to a target. */
  const isManual = useSharedValue(false);
  const [tileRange, setTileRange] = useState(() => computeTileRange(initial, viewport));

  function frameTarget(targetScale: number): Camera {
    return frameCard(findCard(layout, target.personId), layout, viewport, targetScale);
  }

  function getCamera(): Camera {
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }

  function animateTo(camera: Camera): void {
    x.set(withTiming(camera.x));
    y.set(withTiming(camera.y));
    scale.set(withTiming(camera.scale));
  }

  const shown = useRef({ layout, viewport, target });
  useLayoutEffect(() => {
    const previous = shown.current;
    shown.current = { layout, viewport, target };
    if (target !== previous.target) {
      isManual.set(false);
    } else if (layout === previous.layout && viewport === previous.viewport) {
      return;
    }
    const keepsPosition = target === previous.target && isManual.get();
    const camera = getCamera();

    // A new layout moves every card. One card keeps its screen position, so that nothing jumps.
    const anchorId = keepsPosition
      ? findCentralPersonId(camera, viewport, previous.layout, layout)
      : target.personId;
    const card = findCard(layout, anchorId);
    const previousCard = findCard(previous.layout, anchorId);
    x.set(camera.x + (previousCard.x - card.x) * camera.scale);
    y.set(camera.y + (previousCard.y - card.y) * camera.scale);

    if (!keepsPosition) {
      animateTo(
        frameTarget(target.keepsZoom ? camera.scale : computeDefaultScale(layout, viewport)),
      );
    }
  });

  useAnimatedReaction(
    () => computeTileRange({ x: x.get(), y: y.get(), scale: scale.get() }, viewport),
    (range, previousRange) => {
      if (JSON.stringify(range) !== JSON.stringify(previousRange)) {
        scheduleOnRN(setTileRange, range);
      }
    },
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => {
        isDragged.set(false);
        cancelAnimation(x);
        cancelAnimation(y);
        cancelAnimation(scale);
      })
      .onChange(({ changeX, changeY }) => {
        isDragged.set(true);
        isManual.set(true);
        x.set(clampValue(x.get() + changeX, getPanLimits(width * scale.get(), viewport.width)));
        y.set(clampValue(y.get() + changeY, getPanLimits(height * scale.get(), viewport.height)));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const xLimits = getPanLimits(width * scale.get(), viewport.width);
        const yLimits = getPanLimits(height * scale.get(), viewport.height);
        x.set(withDecay({ velocity: velocityX, clamp: xLimits }));
        y.set(withDecay({ velocity: velocityY, clamp: yLimits }));
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      isManual.set(true);
      const camera = { x: x.get(), y: y.get(), scale: scale.get() };
      const zoomed = zoomCamera(camera, scaleChange, { x: focalX, y: focalY });
      x.set(zoomed.x);
      y.set(zoomed.y);
      scale.set(zoomed.scale);
    });
    return Gesture.Simultaneous(pan, pinch);
  }, [x, y, scale, isDragged, isManual, width, height, viewport]);

  const consumeDrag = useCallback(() => {
    const wasDragged = isDragged.get();
    // A screen reader presses without a touch, which would otherwise reset the flag.
    isDragged.set(false);
    return wasDragged;
  }, [isDragged]);

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  function zoomBy(factor: number): void {
    isManual.set(true);
    animateTo(zoomCamera(getCamera(), factor, { x: viewport.width / 2, y: viewport.height / 2 }));
  }

  return { gesture, style, tileRange, zoomBy, consumeDrag };
}

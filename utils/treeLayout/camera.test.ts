import { findCentralPersonId, frameCard, MAX_SCALE, zoomCamera } from './camera';
import { computeTileRange, listTiles } from './tiles';

const viewport = { width: 400, height: 600 };

function createCard(x: number, y: number, personId = 'me') {
  return { personId, isPlaceholder: false, x, y };
}

it('keeps the point under the fingers still while zooming', () => {
  const camera = zoomCamera({ x: -100, y: 0, scale: 1 }, 1.5, { x: 100, y: 200 });

  expect(camera).toEqual({ x: -200, y: -100, scale: 1.5 });
});

it('stops zooming at the maximum scale', () => {
  const camera = { x: -100, y: 0, scale: MAX_SCALE };

  expect(zoomCamera(camera, 2, { x: 100, y: 200 })).toEqual(camera);
});

it('centres a card of a large tree', () => {
  const camera = frameCard(createCard(948, 942), { width: 5000, height: 2000 }, viewport, 1);

  expect(camera).toEqual({ x: -800, y: -700, scale: 1 });
});

it('centres a tree that fits the viewport', () => {
  const camera = frameCard(createCard(0, 0), { width: 300, height: 400 }, viewport, 1);

  expect(camera).toEqual({ x: 50, y: 100, scale: 1 });
});

it('anchors on the most central person who remains in the next layout', () => {
  const remainingCards = [createCard(0, 0), createCard(900, 0, 'aunt')];
  const layout = { ...viewport, cards: remainingCards, edges: [], collapsedBranches: [] };
  const previousLayout = {
    ...layout,
    cards: [...remainingCards, createCard(1148, 242, 'deleted')],
  };

  const personId = findCentralPersonId(
    { x: -1000, y: 0, scale: 1 },
    viewport,
    previousLayout,
    layout,
  );

  expect(personId).toBe('aunt');
});

it.each([0.3, 0.36, 0.71, 1, 1.42, 2])('needs at most 30 tiles at scale %d', (scale) => {
  const range = computeTileRange({ x: -12_345, y: -678, scale }, viewport);

  expect(listTiles(range).length).toBeLessThanOrEqual(30);
});

export { computeTreeLayout } from './computeTreeLayout';
export { CARD_HEIGHT, CARD_WIDTH } from './dimensions';
export { FamilyIndex, getOtherPersonId } from './FamilyIndex';
export type {
  Bounds,
  Branch,
  CollapsedBranch,
  EdgeKind,
  Point,
  TreeCard,
  TreeEdge,
  TreeLayout,
  TreePerson,
  TreeRelation,
} from './types';

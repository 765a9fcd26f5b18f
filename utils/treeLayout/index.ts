export { computeTreeLayout } from './computeTreeLayout';
export { CARD_HEIGHT, CARD_WIDTH } from './dimensions';
export { FamilyIndex, getOtherPersonId } from './FamilyIndex';
export type {
  Branch,
  CollapsedBranch,
  EdgeKind,
  TreeCard,
  TreeEdge,
  TreeLayout,
  TreePerson,
  TreeRelation,
} from './types';

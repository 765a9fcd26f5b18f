export type ParentQualifier = 'biological' | 'step' | 'adopted';
export type PartnerQualifier = 'married' | 'divorced' | 'unmarried';
export type Qualifier = ParentQualifier | PartnerQualifier;

/** The fields of the API's person that the layout reads. */
export type TreePerson = {
  id: string;
  gender?: 'male' | 'female' | null;
  birth?: { year?: number | null; month?: number | null; day?: number | null } | null;
};

/** The fields of the API's relation that the layout reads. */
export type TreeRelation = {
  id: string;
  from_person: string;
  to_person: string;
  type: 'parent' | 'partner';
  qualifier: Qualifier;
  twin_group?: string | null;
  has_placeholder_parent?: boolean;
};

export type Point = { x: number; y: number };
export type Bounds = { left: number; top: number; right: number; bottom: number };

export type BranchDirection = 'up' | 'down';
/** The hidden relatives that one "+N" button reveals. */
export type Branch = { personId: string; direction: BranchDirection };
export type CollapsedBranch = Branch & { personCount: number };

/** `x` and `y` are the card's top left corner. */
export type TreeCard = Point & { personId: string; isPlaceholder: boolean };

export type EdgeKind = Qualifier | 'twin' | 'placeholder';
export type TreeEdge = { kind: EdgeKind; personIds: string[]; points: Point[] };

export type TreeLayout = {
  /** In reading order: by generation, then from left to right. */
  cards: TreeCard[];
  edges: TreeEdge[];
  collapsedBranches: CollapsedBranch[];
  width: number;
  height: number;
};

/** A card, or a waypoint that keeps a row clear for an edge that skips a generation. */
export type LayoutNode = { id: string; isWaypoint: boolean; block: Block };

/** Nodes that stay side by side: a person with their partners and co-parents. */
export type Block = {
  nodes: LayoutNode[];
  row: number;
  /** The left edge. */
  x: number;
  /** The families whose parents are in this block. */
  childFamilies: Family[];
  /** The families that have a child in this block. */
  parentFamilies: Family[];
};

export type FamilyChild = { node: LayoutNode; personId: string; qualifier: Qualifier };

/** Parents of one block, with their common children in birth order, one row below. */
export type Family = {
  block: Block;
  parents: LayoutNode[];
  children: FamilyChild[];
  /** Whether a partner relation joins the parents. */
  isCouple: boolean;
};

import { useMemo, useState } from 'react';

import type { Family } from '@/lib/queries/relations';
import { computeTreeLayout, type Branch, type TreeLayout } from '@/utils/treeLayout';

import type { CameraTarget } from './useTreeCamera';

type ViewState = { focusId: string; branches: Branch[]; target: CameraTarget };

type TreeLayoutState = {
  layout: TreeLayout;
  target: CameraTarget;
  expandBranch: (branch: Branch) => void;
  /** Moves the camera back to the focused person. */
  recentre: () => void;
};

function createViewState(focusId: string, branches: Branch[] = []): ViewState {
  return { focusId, branches, target: { personId: focusId, keepsZoom: false } };
}

/** Holds the opened branches, which close again when the focus moves to another person. */
export function useTreeLayout({ index }: Family, focusId: string): TreeLayoutState {
  const [state, setState] = useState(() => createViewState(focusId));
  if (state.focusId !== focusId) {
    setState(createViewState(focusId));
  }
  const { branches, target } = state;
  return {
    layout: useMemo(() => computeTreeLayout(index, focusId, branches), [index, focusId, branches]),
    target,
    expandBranch: (branch) =>
      setState({
        focusId,
        branches: [...branches, branch],
        target: { personId: branch.personId, keepsZoom: true },
      }),
    recentre: () => setState(createViewState(focusId, branches)),
  };
}

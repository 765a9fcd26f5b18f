import { useEffect, useMemo, useState } from 'react';

/** iOS ignores a modal or a navigation that starts while another modal is being dismissed. */
const MODAL_DISMISS_DELAY_MS = 50;

type SheetStatus = 'closed' | 'open' | 'closing';

type SheetState = { status: SheetStatus; afterClose?: () => void };

export type SheetController = {
  status: SheetStatus;
  open: () => void;
  close: () => void;
  /** Closes the sheet, then calls `action`. Use it to navigate or to open another sheet. */
  closeThen: (action: () => void) => void;
  /** Called by Sheet when its closing animation ends. */
  handleClosed: () => void;
};

/** Holds a sheet's state. Pass the result as the `sheet` prop of any sheet component. */
export function useSheet(): SheetController {
  const [state, setState] = useState<SheetState>({ status: 'closed' });

  useEffect(() => {
    if (state.status !== 'closed' || !state.afterClose) {
      return undefined;
    }
    const timer = setTimeout(state.afterClose, MODAL_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  const actions = useMemo(() => {
    function startClosing(afterClose?: () => void): void {
      setState(({ status }) => ({
        status: status === 'closed' ? 'closed' : 'closing',
        afterClose,
      }));
    }
    return {
      open: () => setState({ status: 'open' }),
      close: () => startClosing(),
      closeThen: startClosing,
      handleClosed: () => setState(({ afterClose }) => ({ status: 'closed', afterClose })),
    };
  }, []);

  return useMemo(() => ({ status: state.status, ...actions }), [state.status, actions]);
}

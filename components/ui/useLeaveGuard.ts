import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { goBack } from '@/lib/goBack';

import { useSheet, type SheetController } from './useSheet';

type Navigate = () => void;

export type LeaveGuard = {
  /** Navigates without asking, for example after a save. The default is to go back. */
  leave: (navigate?: Navigate) => void;
  sheet: SheetController;
  /** Resumes the navigation that the guard blocked. */
  confirmLeave: () => void;
};

/** Blocks the close button, Android back and swipe back while `isDirty`. Pass it to FormScreen. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [blocked, setBlocked] = useState<{ navigate: Navigate } | null>(null);
  const [allowed, setAllowed] = useState<{ navigate: Navigate } | null>(null);

  usePreventRemove(isDirty && allowed === null, ({ data }) => {
    setBlocked({ navigate: () => navigation.dispatch(data.action) });
    sheet.open();
  });

  // Navigating from an effect guarantees that the guard above is already off.
  useEffect(() => {
    allowed?.navigate();
  }, [allowed]);

  return {
    leave: (navigate = goBack) => setAllowed({ navigate }),
    sheet,
    confirmLeave: () => setAllowed(blocked),
  };
}

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate, type CalendarDate } from '@/utils/calendarDate';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** Returns the device's date, and renders again after midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

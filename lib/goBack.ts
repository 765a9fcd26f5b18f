import { router } from 'expo-router';

/** Pops the current screen, or opens the start route when a deep link left no history. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/start');
  }
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A route group's stack. `firstRoute` opens when a guard redirects to the group. */
export function GroupStack({ firstRoute }: { firstRoute: string }): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name={firstRoute} />
    </Stack>
  );
}

import type { ReactElement } from 'react';

import { ActiveCircleContext, useOptionalActiveCircle } from '@/lib/session/activeCircle';

import { GroupStack } from './GroupStack';

export function CircleNavigator(): ReactElement | null {
  const circle = useOptionalActiveCircle();
  if (!circle) {
    return null;
  }
  return (
    <ActiveCircleContext value={circle}>
      <GroupStack firstRoute="(tabs)" />
    </ActiveCircleContext>
  );
}

import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOptionalActiveCircle } from './activeCircle';
import { setActiveCircleId } from './sessionStore';

type OpenCircle = (circleId: string, href?: Href) => void;

/** Returns a function that activates a circle of the cached list and opens `href`, or Home. */
export function useOpenCircle(): OpenCircle {
  const activeCircleId = useOptionalActiveCircle()?.id;
  const [request, setRequest] = useState<{ circleId: string; href: Href } | null>(null);

  // The circle's routes exist only after a render with an active circle.
  useEffect(() => {
    if (request && request.circleId === activeCircleId) {
      router.dismissTo(request.href);
    }
  }, [request, activeCircleId]);

  return (circleId, href = '/') => {
    setActiveCircleId(circleId);
    setRequest({ circleId, href });
  };
}

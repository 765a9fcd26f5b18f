import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { EmptyState, ErrorState, Screen, SkeletonList } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCircles } from '@/lib/queries/circles';
import { useHasProfile, useStartRoute } from '@/lib/session/useAccess';
import { useOpenCircle } from '@/lib/session/useOpenCircle';

/** The router would hand anything else, such as a web address, to another app. */
const APP_PATH_PATTERN = /^(\/[\w-]+)+$/;

type OpenLinkScreenProps = { circleId?: string; path?: string };

/** Sign-in opens over this screen, so that the link resumes when sign-in closes. */
function SignInPrompt(): ReactElement {
  const { t } = useTranslation();
  const startRoute = useStartRoute();
  return (
    <Screen>
      <EmptyState
        title={t('reminders.signedOut.title')}
        message={t('reminders.signedOut.message')}
        action={{ label: t('reminders.signedOut.action'), onPress: () => router.push(startRoute) }}
      />
    </Screen>
  );
}

function CircleLink({ circleId, path = '/' }: OpenLinkScreenProps): ReactElement {
  const { t } = useTranslation();
  const circles = useCircles();
  const openCircle = useOpenCircle();
  const memberCircleId = circles.data?.find(({ id }) => id === circleId)?.id;

  const openLink = useEffectEvent((id: string) =>
    openCircle(id, APP_PATH_PATTERN.test(path) ? (path as Href) : '/'),
  );

  useEffect(() => {
    if (memberCircleId) {
      openLink(memberCircleId);
    }
  }, [memberCircleId]);

  function renderContent(): ReactElement {
    if (memberCircleId || circles.isPending || circles.isFetching) {
      return <SkeletonList />;
    }
    if (circles.error) {
      return <ErrorState error={circles.error} onRetry={() => void circles.refetch()} />;
    }
    return (
      <EmptyState
        icon="leaf-outline"
        tint="neutral"
        title={t('reminders.circleNotFound.title')}
        message={t('reminders.circleNotFound.message')}
        action={{
          label: t('reminders.circleNotFound.action'),
          onPress: () => router.replace('/circles'),
        }}
      />
    );
  }

  return <Screen>{renderContent()}</Screen>;
}

/** Activates the circle that an e-mail or a notification refers to, and opens `path` in it. */
export function OpenLinkScreen(props: OpenLinkScreenProps): ReactElement {
  const hasProfile = useHasProfile();
  return hasProfile ? <CircleLink {...props} /> : <SignInPrompt />;
}

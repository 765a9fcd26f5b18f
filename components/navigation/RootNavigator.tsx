import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { PendingInviteRedirect } from '@/components/invites/PendingInviteRedirect';
import { PhoneReminders } from '@/components/reminders/PhoneReminders';
import { QueryState, Screen, ToastHost } from '@/components/ui';
import { fontAssets } from '@/constants/fonts';
import { useMe } from '@/lib/queries/me';
import { useAccess, useHasProfile } from '@/lib/session/useAccess';
import { useSessionLifecycle } from '@/lib/session/useSessionLifecycle';
import { usePalette } from '@/lib/usePalette';

void SplashScreen.preventAutoHideAsync();

function useNavigationTheme(): Theme {
  const { background, border, primary, text } = usePalette();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...theme,
    colors: { ...theme.colors, background, border, card: background, primary, text },
  };
}

export function RootNavigator(): ReactElement | null {
  useSessionLifecycle();
  const theme = useNavigationTheme();
  const access = useAccess();
  const me = useMe();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const hasProfile = useHasProfile();
  const isReady = (areFontsLoaded || fontError !== null) && access !== 'loading';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  if (access === 'unavailable') {
    return (
      <Screen>
        <QueryState query={me}>{() => null}</QueryState>
      </Screen>
    );
  }

  // When a guard closes the current route, the router opens the first route that is still open.
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={access === 'circle'}>
          <Stack.Screen name="(circle)" />
        </Stack.Protected>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'profileSetup'}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'signedOut'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      {hasProfile && <PendingInviteRedirect />}
      {hasProfile && <PhoneReminders />}
      <ToastHost />
    </ThemeProvider>
  );
}

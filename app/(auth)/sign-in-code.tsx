import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from '@/components/auth/SignInCodeScreen';

export default function SignInCodeRoute(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <SignInCodeScreen email={email} /> : <Redirect href="/sign-in" />;
}

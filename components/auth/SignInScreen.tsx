import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import {
  Banner,
  Button,
  FormTextField,
  Icon,
  Logo,
  Screen,
  Text,
  Touchable,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRequestSignInCode } from '@/lib/queries/auth';
import { usePendingInviteStore } from '@/lib/stores/pendingInvite';
import { useSentCodeStore } from '@/lib/stores/sentCode';

/** Keeps the submit button, which is under the field, above the keyboard. */
const KEYBOARD_OFFSET = 110;

function openCodeScreen(email: string): void {
  router.push({ pathname: '/sign-in-code', params: { email } });
}

/** Leads back to code entry, because asking again would invalidate the code that the user has. */
function SentCodeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { email, expiresAt } = useSentCodeStore();
  const [mountTime] = useState(Date.now);
  if (!email || expiresAt <= mountTime) {
    return null;
  }
  return (
    <Banner
      icon="mail-outline"
      tint="event"
      message={t('auth.codeAlreadySent', { email })}
      action={{ label: t('auth.enterCode'), onPress: () => openCodeScreen(email) }}
      className="mb-4"
    />
  );
}

function InviteEntry(): ReactElement {
  const { t } = useTranslation();
  const hasPendingInvite = usePendingInviteStore((state) => state.token !== null);
  if (hasPendingInvite) {
    return <Banner icon="link-outline" message={t('auth.inviteSaved')} className="mt-4" />;
  }
  return (
    <Button
      label={t('auth.haveInvite')}
      variant="text"
      onPress={() => router.push('/join')}
      className="mt-1"
    />
  );
}

function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const schema = z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('auth.emailInvalid') })),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '' } });

  const submit = form.handleSubmit(({ email }) => {
    Keyboard.dismiss();
    requestCode.mutate(email, { form, onSuccess: () => openCodeScreen(email) });
  });

  return (
    <View className="gap-4">
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.emailLabel')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('auth.sendCode')} onPress={submit} isLoading={requestCode.isPending} />
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen isScrollable={false}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, padding: 20, paddingBottom: insets.bottom + 12 }}
      >
        <View className="grow items-center justify-center py-8">
          <Logo size={88} />
          <Text variant="display" role="heading" className="mt-2">
            {t('common.appName')}
          </Text>
          <Text className="mt-2 max-w-[320px] text-center text-[17px] leading-[24px] text-text-muted">
            {t('auth.tagline')}
          </Text>
        </View>
        <SentCodeBanner />
        <EmailForm />
        <InviteEntry />
        <View className="grow justify-end pt-3">
          <Touchable
            role="link"
            onPress={() => router.push('/privacy')}
            className="min-h-11 flex-row items-center justify-center gap-2"
          >
            <Icon name="lock-closed-outline" size={16} color="textMuted" />
            <Text variant="secondary" className="shrink underline">
              {t('auth.privacyNote')}
            </Text>
          </Touchable>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

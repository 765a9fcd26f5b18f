import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { Button, FormTextField, Icon, Logo, Screen, Text } from '@/components/ui';
import { getErrorStatus } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { useRequestSignInCode } from '@/lib/queries/auth';

/** Keeps the submit button, which is under the field, above the keyboard. */
const KEYBOARD_OFFSET = 110;

function openCodeScreen(email: string): void {
  router.push({ pathname: '/sign-in-code', params: { email } });
}

function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const [lastRecipient, setLastRecipient] = useState<string | null>(null);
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
    requestCode.mutate(email, {
      form,
      onSuccess() {
        setLastRecipient(email);
        openCodeScreen(email);
      },
      onError(error) {
        // A user who came back from the code screen can still enter the code they already have.
        const hasEarlierCode = getErrorStatus(error) === 429 && email === lastRecipient;
        if (hasEarlierCode) {
          openCodeScreen(email);
        }
        return hasEarlierCode;
      },
    });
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
        contentContainerStyle={{ flexGrow: 1, padding: 20, paddingBottom: insets.bottom + 24 }}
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
        <EmailForm />
        <Button
          label={t('auth.haveInvite')}
          variant="text"
          onPress={() => router.push('/join')}
          className="mt-1"
        />
        <View className="grow justify-end pt-6">
          <View className="flex-row items-center justify-center gap-2">
            <Icon name="lock-closed-outline" size={16} color="textMuted" />
            <Text variant="secondary" className="shrink">
              {t('auth.privacyNote')}
            </Text>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Field, FormScreen, Text } from '@/components/ui';
import { getFieldErrorMessages } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { useRequestSignInCode, useVerifySignInCode } from '@/lib/queries/auth';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const verifyCode = useVerifySignInCode();
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  function changeCode(newCode: string): void {
    setCode(newCode);
    setCodeError(undefined);
  }

  function showCodeError(error: unknown): boolean {
    const message = getFieldErrorMessages(error, t).code;
    setCodeError(message);
    return message !== undefined;
  }

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) {
      setCodeError(t('auth.codeIncomplete'));
    } else {
      verifyCode.mutate({ email, code: enteredCode }, { onError: showCodeError });
    }
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      successMessage: t('auth.codeResent'),
      onSuccess() {
        changeCode('');
        setResendCount(resendCount + 1);
        resendDelay.restart();
      },
    });
  }

  return (
    <FormScreen
      title={t('auth.codeTitle')}
      navigation="back"
      submitLabel={t('auth.signIn')}
      onSubmit={() => submitCode(code)}
      isSubmitting={verifyCode.isPending}
    >
      <View>
        <Text className="text-text-muted">{t('auth.codeSentTo')}</Text>
        <Text variant="strong">{email}</Text>
      </View>
      <Field label={t('auth.codeLabel')} hint={t('auth.codeHint')} error={codeError}>
        <CodeInput
          key={resendCount}
          hasError={codeError !== undefined}
          onChange={changeCode}
          onFilled={submitCode}
        />
      </Field>
      {resendDelay.remainingSeconds > 0 ? (
        <Text variant="secondary" className="py-4 text-center">
          {t('auth.resendIn', { seconds: resendDelay.remainingSeconds })}
        </Text>
      ) : (
        <Button
          label={t('auth.resend')}
          variant="text"
          onPress={resendCode}
          isLoading={requestCode.isPending}
        />
      )}
    </FormScreen>
  );
}

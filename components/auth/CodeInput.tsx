import type { ReactElement } from 'react';
import { OtpInput } from 'react-native-otp-entry';

import { fontFamilies } from '@/constants/fonts';
import { useTranslation } from '@/lib/i18n';
import { usePalette } from '@/lib/usePalette';

export const CODE_LENGTH = 6;

type CodeInputProps = {
  hasError: boolean;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
};

export function CodeInput({ hasError, onChange, onFilled }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      hideStick
      blurOnFilled
      focusColor={palette.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{ 'aria-label': t('auth.codeLabel') }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: { gap: 6 },
        pinCodeContainerStyle: {
          flex: 1,
          height: 60,
          borderRadius: 16,
          borderColor: hasError ? palette.danger : palette.control,
          backgroundColor: palette.surface,
        },
        focusedPinCodeContainerStyle: { borderWidth: 2 },
        pinCodeTextStyle: {
          color: palette.text,
          fontFamily: fontFamilies.bodyMedium,
          fontSize: 26,
        },
      }}
    />
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { SCREEN_GUTTER, ScreenFooter, ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import type { LeaveGuard } from './useLeaveGuard';

const FIELD_GAP = 20;

type FormScreenProps = {
  title: string;
  children: ReactNode;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  submitVariant?: 'primary' | 'danger';
  navigation?: 'back' | 'close' | 'none';
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Rendered under the submit button. */
  secondaryAction?: ReactNode;
  leaveGuard?: LeaveGuard;
};

/** Scrolls the focused field above the keyboard and keeps the submit button visible. */
export function FormScreen({
  title,
  children,
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  submitVariant,
  navigation = 'close',
  onBack,
  headerAction,
  secondaryAction,
  leaveGuard,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  function handleSubmit(): void {
    // The keyboard would cover an error toast.
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={title} navigation={navigation} onBack={onBack} action={headerAction} />
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: FIELD_GAP, padding: SCREEN_GUTTER, paddingTop: 12 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <ScreenFooter>
            <Button
              label={submitLabel}
              variant={submitVariant}
              onPress={handleSubmit}
              isLoading={isSubmitting}
              isDisabled={isSubmitDisabled}
            />
            {secondaryAction}
          </ScreenFooter>
        </View>
      </KeyboardStickyView>
      {leaveGuard && (
        <ConfirmSheet
          sheet={leaveGuard.sheet}
          title={t('ui.leave.title')}
          message={t('ui.leave.message')}
          confirmLabel={t('ui.leave.confirm')}
          cancelLabel={t('ui.leave.cancel')}
          isDestructive
          onConfirm={leaveGuard.confirmLeave}
        />
      )}
    </ScreenFrame>
  );
}

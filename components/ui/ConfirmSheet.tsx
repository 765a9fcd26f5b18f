import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { splitSearchTerms } from '@/utils/search';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import type { SheetController } from './useSheet';

type ConfirmSheetProps = {
  sheet: SheetController;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Keeps the confirm button disabled until the user types `expectedText`. */
  typedConfirmation?: { label: string; expectedText: string };
  /** Called after the sheet has closed. */
  onConfirm: () => void;
  children?: ReactNode;
};

/** Phone keyboards change case and apostrophes while the user types. */
function isSameText(first: string, second: string): boolean {
  return splitSearchTerms(first).join(' ') === splitSearchTerms(second).join(' ');
}

function ConfirmControls({
  sheet,
  confirmLabel,
  cancelLabel,
  isDestructive,
  typedConfirmation,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = !typedConfirmation || isSameText(typedText, typedConfirmation.expectedText);
  return (
    <View className="gap-1">
      {typedConfirmation && (
        <TextField
          label={typedConfirmation.label}
          value={typedText}
          onChangeText={setTypedText}
          autoCorrect={false}
          className="mb-3"
        />
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={!isConfirmed}
        onPress={() => sheet.closeThen(onConfirm)}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={sheet.close} />
    </View>
  );
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <Sheet sheet={props.sheet} title={props.title} message={props.message}>
      {props.children}
      <ConfirmControls {...props} />
    </Sheet>
  );
}

import { useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '@/lib/i18n';
import { registerOpenSheet } from '@/lib/stores/openSheets';
import { usePalette } from '@/lib/usePalette';

import { IconButton } from './IconButton';
import { SCREEN_GUTTER } from './ScreenFrame';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import type { SheetController } from './useSheet';

const CORNER_RADIUS = 32;
/** The title does not scroll, so it must leave room for the content. */
const MAX_TITLE_SCALE = 1.2;

type SheetProps = {
  sheet: SheetController;
  title: string;
  message?: string;
  /** Mounted only while the sheet is open, so its state resets on each opening. */
  children?: ReactNode;
  /** When false, the children have no gutter and scroll themselves, as a SheetList does. */
  isScrollable?: boolean;
  /** Fixes the height, so that the sheet does not jump while a search filters its list. */
  isTall?: boolean;
  footer?: ReactNode;
};

function OpenSheet({
  sheet,
  title,
  message,
  children,
  isScrollable = true,
  isTall = false,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const sheetId = useId();
  const actionSheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => registerOpenSheet(sheetId), [sheetId]);

  useEffect(() => {
    if (sheet.status === 'open') {
      Keyboard.dismiss();
      actionSheetRef.current?.show();
    } else {
      actionSheetRef.current?.hide();
    }
  }, [sheet.status]);

  return (
    <ActionSheet
      ref={actionSheetRef}
      onClose={sheet.handleClosed}
      gestureEnabled
      animated={!isMotionReduced}
      defaultOverlayOpacity={0.45}
      // Screen readers use the close button instead of the backdrop.
      backdropProps={{ accessible: false, tabIndex: -1 }}
      indicatorStyle={{ width: 40, height: 5, marginTop: 10, backgroundColor: palette.border }}
      containerStyle={{
        height: isTall ? '90%' : undefined,
        backgroundColor: palette.background,
        borderTopLeftRadius: CORNER_RADIUS,
        borderTopRightRadius: CORNER_RADIUS,
      }}
      ExtraOverlayComponent={<ToastHost sheetId={sheetId} />}
    >
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-1">
        <Text
          variant="headline"
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          className="min-w-0 flex-1"
        >
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={sheet.close} />
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 16 }}
        >
          {message ? <Text className="mb-1 text-text-muted">{message}</Text> : null}
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View className="gap-1 px-5 pb-3 pt-2">{footer}</View> : null}
    </ActionSheet>
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  return props.sheet.status === 'closed' ? null : <OpenSheet {...props} />;
}

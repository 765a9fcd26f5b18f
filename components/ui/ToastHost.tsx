import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenSheetsStore } from '@/lib/stores/openSheets';
import { dismissToast, useToastStore, type Toast, type ToastTone } from '@/lib/stores/toast';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 9000;

/** Clears the tab bar with a FloatingButton above it, and a form's footer. */
const BOTTOM_OFFSET = 140;

const toneIcons: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
};

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { action } = toast;
  return (
    <View
      role="alert"
      className="min-h-[52px] flex-row items-center gap-2.5 rounded-3xl bg-text px-4"
      style={{ pointerEvents: action ? 'auto' : 'none' }}
    >
      <Icon name={toneIcons[toast.tone]} color="background" />
      <Text className="flex-1 py-3 text-[15px] leading-[20px] text-background">
        {toast.message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          className="min-h-11 min-w-11 max-w-[45%] items-center justify-center"
        >
          <Text variant="link" className="text-background underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/**
 * Mounted once by the root layout, without `sheetId`, and once by each open Sheet, because a sheet
 * is a native modal that covers the root. The root host owns the timer.
 */
export function ToastHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const isTopLayer = useOpenSheetsStore((state) => state.sheetIds.at(-1) === sheetId);
  const isRoot = sheetId === undefined;

  useEffect(() => {
    if (!toast || !isRoot) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isRoot]);

  if (!toast || !isTopLayer) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-5 right-5"
      style={isRoot ? { bottom: insets.bottom + BOTTOM_OFFSET } : { top: insets.top + 12 }}
    >
      <ToastCard toast={toast} />
    </View>
  );
}

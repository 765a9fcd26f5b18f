import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/useIsLargeText';
import { formatMonth } from '@/utils/calendarDate';
import { capitalize } from '@/utils/text';

import { Button } from './Button';
import { Pill } from './Pill';
import { Sheet } from './Sheet';
import type { SheetController } from './useSheet';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

type MonthSheetProps = {
  sheet: SheetController;
  value: number | null;
  onChange: (month: number | null) => void;
};

/** A grid, so that all twelve months are visible without scrolling. */
export function MonthSheet({ sheet, value, onChange }: MonthSheetProps): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();

  function selectMonth(month: number | null): void {
    sheet.close();
    onChange(month);
  }

  return (
    <Sheet sheet={sheet} title={t('ui.dateValue.month')}>
      <View
        role="radiogroup"
        aria-label={t('ui.dateValue.month')}
        className="-m-1 flex-row flex-wrap"
      >
        {MONTHS.map((month) => (
          <View key={month} className={isLargeText ? 'w-full p-1' : 'w-1/2 p-1'}>
            <Pill
              role="radio"
              label={capitalize(formatMonth(month, locale))}
              isSelected={month === value}
              onPress={() => selectMonth(month)}
            />
          </View>
        ))}
      </View>
      <Button
        variant="text"
        label={t('ui.dateValue.unknownMonth')}
        onPress={() => selectMonth(null)}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { mergeClassNames } from '@/utils/classNames';
import { CARD_HEIGHT, CARD_WIDTH, type CollapsedBranch, type TreeCard } from '@/utils/treeLayout';

/** At the default zoom this is still 44 points on screen. */
const TARGET_SIZE = 52;

export function BranchBadge({ personCount }: { personCount: number }): ReactElement {
  return (
    <View className="h-7 min-w-9 items-center justify-center rounded-full bg-tint-event px-2">
      <Text variant="link" allowFontScaling={false} className="text-sm">
        +{personCount}
      </Text>
    </View>
  );
}

type BranchButtonProps = {
  branch: CollapsedBranch;
  card: TreeCard;
  name: string;
  onPress: () => void;
};

/** The "+N" above or below a card. */
export function BranchButton({ branch, card, name, onPress }: BranchButtonProps): ReactElement {
  const { t } = useTranslation();
  const isAbove = branch.direction === 'up';
  return (
    <Touchable
      aria-label={t('tree.expand', { count: branch.personCount, name })}
      onPress={onPress}
      className={mergeClassNames('absolute items-center', isAbove && 'flex-col-reverse')}
      style={{
        left: card.x + (CARD_WIDTH - TARGET_SIZE) / 2,
        top: isAbove ? card.y - TARGET_SIZE : card.y + CARD_HEIGHT,
        width: TARGET_SIZE,
        height: TARGET_SIZE,
      }}
    >
      <View className="h-1.5 w-0.5 bg-primary" />
      <BranchBadge personCount={branch.personCount} />
    </Touchable>
  );
}

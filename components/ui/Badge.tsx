import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { fillClassNames, type Fill } from './tints';

type BadgeProps = { label: string; tint?: Fill; icon?: IconName; className?: string };

export function Badge({ label, tint = 'birthday', icon, className }: BadgeProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1.5 rounded-2xl px-3 py-[5px]',
        fillClassNames[tint],
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} />}
      <Text variant="strong" className="shrink text-[13px] leading-[18px]">
        {label}
      </Text>
    </View>
  );
}

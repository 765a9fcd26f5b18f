import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/lib/useIsLargeText';
import { mergeClassNames } from '@/utils/classNames';
import { joinLabelParts } from '@/utils/text';

import { Badge } from './Badge';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import type { Fill } from './tints';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string | null;
  /** `name` sets the title in the serif face, for people and circles. */
  titleVariant?: 'strong' | 'name';
  icon?: IconName;
  tint?: Fill;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Non-interactive content that replaces the chevron. `null` removes the chevron. */
  trailing?: ReactNode;
  /** Text in a badge that replaces the chevron. */
  badge?: string;
  /** A separate control, rendered outside the row's own press target. */
  action?: ReactNode;
  onPress?: () => void;
  /** With `isChecked`, makes the row a choice. Radio and checkbox rows draw their own tick. */
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  className?: string;
  'aria-label'?: string;
};

function RowIndicator({ badge, role, isChecked, onPress }: ListRowProps): ReactElement | null {
  if (badge) {
    return <Badge label={badge} className="max-w-[36%]" />;
  }
  if (isChecked) {
    return <Icon name="checkmark-circle" size={26} color="primary" />;
  }
  if (role === 'radio' || role === 'checkbox') {
    return <Icon name="ellipse-outline" size={26} color="control" />;
  }
  return onPress ? <Icon name="chevron-forward" size={18} /> : null;
}

function RowText(props: ListRowProps & { titleLineCount?: number }): ReactElement {
  const { title, subtitle, titleVariant = 'strong', titleLineCount, isDestructive } = props;
  return (
    <View className="self-stretch">
      <Text
        variant={titleVariant}
        numberOfLines={titleLineCount}
        className={mergeClassNames(isDestructive && 'text-danger')}
      >
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </View>
  );
}

function InlineRowContent(props: ListRowProps): ReactElement {
  const { icon, tint, leading, trailing, isDestructive } = props;
  return (
    <>
      {leading}
      {icon && (
        <IconCircle
          name={icon}
          tint={isDestructive ? 'anniversary' : tint}
          color={isDestructive ? 'danger' : 'text'}
        />
      )}
      <View className="flex-1">
        <RowText {...props} titleLineCount={3} />
      </View>
      {trailing === undefined ? <RowIndicator {...props} /> : trailing}
    </>
  );
}

/** Gives large text the row's whole width. The decorative icon and the chevron are left out. */
function StackedRowContent(props: ListRowProps): ReactElement {
  const { leading, badge, trailing, role } = props;
  const isChoice = role === 'radio' || role === 'checkbox';
  return (
    <>
      <View className="flex-1 items-start gap-1">
        {leading ? (
          <View className="flex-row items-center gap-3">
            {leading}
            {trailing}
          </View>
        ) : null}
        <RowText {...props} />
        {badge ? <Badge label={badge} /> : null}
        {leading ? null : trailing}
      </View>
      {isChoice && trailing === undefined && <RowIndicator {...props} badge={undefined} />}
    </>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, action, onPress, role = 'button', isChecked, isDisabled } = props;
  const isLargeText = useIsLargeText();
  const RowContent = isLargeText ? StackedRowContent : InlineRowContent;
  const contentClassName = mergeClassNames(
    'flex-1 flex-row items-center gap-3 px-4 py-2.5',
    props.icon || props.leading ? 'min-h-[66px]' : 'min-h-[54px]',
    Boolean(action) && 'pr-0',
    // An action that needs more than the rest of the line wraps under the text.
    isLargeText && 'min-w-[75%]',
    isDisabled && 'opacity-50',
    props.className,
  );
  return (
    <View className={mergeClassNames('flex-row items-center', isLargeText && 'flex-wrap')}>
      {onPress ? (
        <Touchable
          role={role}
          aria-label={props['aria-label'] ?? joinLabelParts([title, subtitle, props.badge])}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={onPress}
          className={contentClassName}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View className={contentClassName}>
          <RowContent {...props} />
        </View>
      )}
      {action ? <View className="px-2">{action}</View> : null}
    </View>
  );
}

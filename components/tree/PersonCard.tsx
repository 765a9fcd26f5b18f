import { memo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { IconCircle, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { mergeClassNames } from '@/utils/classNames';
import { formatDateValueYear } from '@/utils/dateValue';
import { getPersonName, getPersonShortName } from '@/utils/personName';
import { joinLabelParts } from '@/utils/text';
import { CARD_HEIGHT, CARD_WIDTH, type TreeCard } from '@/utils/treeLayout';

const CARD_CLASS_NAME = 'absolute items-center rounded-[20px] px-1 pt-3';
const CARD_SHADOW = '0 4px 12px rgba(45, 54, 72, 0.07)';
const AVATAR_SIZE = 44;
/** Cards have a fixed size. Zoom and the list view serve larger text. */
const MAX_FONT_SCALE = 1.1;
/** Longer names are set smaller, so that "Константин" still fits. */
const LONG_NAME_LENGTH = 9;

export type CardActions = {
  onPress: (personId: string) => void;
  onLongPress: (personId: string) => void;
};

type PersonCardProps = CardActions & { card: TreeCard; person: Person; isFocused: boolean };

function getCardFrame({ x, y }: TreeCard): ViewStyle {
  return { left: x, top: y, width: CARD_WIDTH, height: CARD_HEIGHT };
}

export const PersonCard = memo(function PersonCard(props: PersonCardProps): ReactElement {
  const { card, person, isFocused, onPress, onLongPress } = props;
  const { t } = useTranslation();
  const name = getPersonShortName(person);
  const label = person.is_me ? t('tree.you') : person.kinship_label;
  const birthYear = person.birth && formatDateValueYear(person.birth, t);
  return (
    <Touchable
      aria-label={joinLabelParts([getPersonName(person), label])}
      accessibilityHint={t('tree.cardHint')}
      accessibilityActions={[{ name: 'longpress', label: t('tree.menu.actions') }]}
      onAccessibilityAction={() => onLongPress(person.id)}
      onPress={() => onPress(person.id)}
      onLongPress={() => onLongPress(person.id)}
      className={mergeClassNames(
        CARD_CLASS_NAME,
        'border border-border bg-surface',
        isFocused && 'border-2 border-primary',
        person.is_me && 'border-primary bg-primary',
      )}
      style={[getCardFrame(card), { boxShadow: CARD_SHADOW }]}
    >
      <PersonAvatar
        person={person}
        size={AVATAR_SIZE}
        tint={person.is_me ? 'surface' : undefined}
      />
      <Text
        variant="name"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={mergeClassNames(
          'mt-1 text-center',
          name.length > LONG_NAME_LENGTH
            ? 'text-[14px] leading-[22px]'
            : 'text-[17px] leading-[22px]',
          person.is_me && 'text-on-primary',
        )}
      >
        {name}
      </Text>
      <Text
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={mergeClassNames(
          'text-center text-[13px] leading-[14px]',
          person.is_me && 'text-on-primary',
        )}
      >
        {label ?? birthYear}
      </Text>
    </Touchable>
  );
});

type PlaceholderCardProps = { card: TreeCard; onPress: CardActions['onPress'] };

export function PlaceholderCard({ card, onPress }: PlaceholderCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('tree.unknownParentLabel')}
      onPress={() => onPress(card.personId)}
      className={mergeClassNames(
        CARD_CLASS_NAME,
        'border border-dashed border-control bg-background',
      )}
      style={getCardFrame(card)}
    >
      <IconCircle name="add" size={AVATAR_SIZE} tint="neutral" color="textMuted" />
      <Text
        variant="name"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="mt-1 text-[17px] leading-[22px] text-text-muted"
      >
        {t('tree.unknownParent')}
      </Text>
      <Text
        variant="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-[13px] leading-[14px]"
      >
        {t('tree.unknownParentAction')}
      </Text>
    </Touchable>
  );
}

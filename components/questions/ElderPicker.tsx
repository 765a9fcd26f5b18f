import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { PersonRead } from '@/services/api';
import { mergeClassNames } from '@/utils/classNames';
import { getPersonName } from '@/utils/personName';
import { joinLabelParts } from '@/utils/text';

type ElderOptionProps = { person: PersonRead; isSelected: boolean; onPress: () => void };

function ElderOption({ person, isSelected, onPress }: ElderOptionProps): ReactElement {
  const { t } = useTranslation();
  const name = getPersonName(person);
  const label = person.is_me ? t('questions.you') : person.kinship_label;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabelParts([name, label])}
      onPress={onPress}
      className={mergeClassNames(
        'max-w-[240px] flex-row items-center gap-2.5 rounded-full border py-1.5 pl-1.5 pr-5',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      <PersonAvatar person={person} size={46} />
      <View className="shrink">
        <Text
          variant="name"
          numberOfLines={1}
          className={mergeClassNames(isSelected && 'text-on-primary')}
        >
          {name}
        </Text>
        {label ? (
          <Text
            variant="secondary"
            numberOfLines={1}
            className={mergeClassNames(isSelected && 'text-on-primary')}
          >
            {label}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

type ElderPickerProps = {
  people: PersonRead[];
  selectedId: string;
  onSelect: (personId: string) => void;
  onEndReached: () => void;
};

/** Scrolls edge to edge, so its parent must have the screen's gutter. */
export function ElderPicker({
  people,
  selectedId,
  onSelect,
  onEndReached,
}: ElderPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('questions.whomToAsk')} className="-mx-5">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5"
        data={people}
        extraData={selectedId}
        onEndReached={onEndReached}
        renderItem={({ item }) => (
          <ElderOption
            person={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </View>
  );
}

import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CircleHeader } from '@/components/circles/CircleHeader';
import { openAddRelative } from '@/components/relations/relativeRoles';
import { Button, EmptyState, QueryState, Screen, Skeleton, useSheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useFamily, type Family } from '@/lib/queries/relations';
import { useActiveCircle } from '@/lib/session/activeCircle';

import { MePersonPicker } from './MePersonPicker';
import { PeopleSheet } from './PeopleSheet';
import { TreeView } from './TreeView';

const SKELETON_ROW_SIZES = [2, 3, 2];

function TreeFrame(props: { children: ReactNode; isScrollable?: boolean }): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<CircleHeader title={t('tree.title')} />} {...props} />;
}

function TreeSkeleton(): ReactElement {
  return (
    <View className="gap-10 pt-8">
      {SKELETON_ROW_SIZES.map((cardCount, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-center gap-4">
          {Array.from({ length: cardCount }, (_, cardIndex) => (
            <Skeleton key={cardIndex} className="h-24 w-20 rounded-[20px]" />
          ))}
        </View>
      ))}
    </View>
  );
}

/** For a friends or work circle, which is complete without a tree. */
function OptionalTreeState({ family: { people } }: { family: Family }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <TreeFrame>
      <EmptyState
        icon="leaf-outline"
        title={t('tree.optional.title')}
        message={t('tree.optional.message')}
      >
        {people.length > 0 && (
          <Button variant="secondary" label={t('tree.optional.action')} onPress={sheet.open} />
        )}
      </EmptyState>
      <PeopleSheet
        sheet={sheet}
        title={t('tree.optional.pickerTitle')}
        people={people}
        onSelect={openAddRelative}
      />
    </TreeFrame>
  );
}

function TreeContent({ family, personId }: { family: Family; personId?: string }): ReactElement {
  const { t } = useTranslation();
  const isFamilyCircle = useActiveCircle().type === 'family';
  const { people, index } = family;
  const me = people.find((person) => person.is_me);
  const requestedPerson = people.find(({ id }) => id === personId);
  const linkedPerson = people.find(({ id }) => index.hasRelations(id));

  if (!isFamilyCircle) {
    const linkedMe = me && index.hasRelations(me.id) ? me : undefined;
    const focus = requestedPerson ?? linkedMe ?? linkedPerson;
    return focus ? (
      <TreeView family={family} focus={focus} />
    ) : (
      <OptionalTreeState family={family} />
    );
  }

  const focus = requestedPerson ?? me;
  if (focus) {
    return <TreeView family={family} focus={focus} />;
  }
  const skipAction = linkedPerson && {
    label: t('tree.me.lookAround'),
    onPress: () => router.setParams({ personId: linkedPerson.id }),
  };
  return (
    <TreeFrame isScrollable={false}>
      <MePersonPicker skipAction={skipAction} />
    </TreeFrame>
  );
}

/** `personId` is the person to centre on, in place of the viewer. */
export function TreeScreen({ personId }: { personId?: string }): ReactElement {
  return (
    <QueryState
      query={useFamily()}
      skeleton={<TreeSkeleton />}
      renderFallback={(state) => <TreeFrame>{state}</TreeFrame>}
    >
      {(family) => <TreeContent family={family} personId={personId} />}
    </QueryState>
  );
}

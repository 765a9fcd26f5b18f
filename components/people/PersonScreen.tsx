import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PersonDatesSection } from '@/components/dates/PersonDatesSection';
import { PersonFamily } from '@/components/relations/PersonFamily';
import { PersonStories } from '@/components/stories/StoryPreviews';
import {
  ActionTile,
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  Sheet,
  TileRow,
  useSheet,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import { useRefreshCircle } from '@/lib/queries/useRefreshCircle';

import { LifeDates } from './LifeDates';
import { PersonHeader } from './PersonHeader';
import { PersonMenu } from './PersonMenu';
import { PersonQueryState } from './PersonQueryState';
import { PhoneActions } from './PhoneActions';

function QuickActions({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TileRow className="mt-1">
      <ActionTile
        title={t('people.person.addRelation')}
        icon="people-outline"
        tint="event"
        onPress={() => router.push(`/person/${personId}/add-relation`)}
      />
      <ActionTile
        title={t('people.person.addDate')}
        icon="calendar-outline"
        tint="holiday"
        onPress={() => router.push(`/date/new?personId=${personId}`)}
      />
      <ActionTile
        title={t('people.person.writeStory')}
        icon="create-outline"
        tint="anniversary"
        onPress={() => router.push(`/story/new?personId=${personId}`)}
      />
    </TileRow>
  );
}

function PersonDetails({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const refreshCircle = useRefreshCircle();
  const menuSheet = useSheet();
  const refusalSheet = useSheet();

  function guardEdit(action: () => void): () => void {
    return person.can_edit ? action : refusalSheet.open;
  }

  const editPerson = guardEdit(() => router.push(`/person/${person.id}/edit`));
  const menuButton = (
    <IconButton icon="ellipsis-horizontal" label={t('people.menu.open')} onPress={menuSheet.open} />
  );

  return (
    <Screen
      header={<ScreenHeader action={menuButton} />}
      isHeaderOverlaid
      onRefresh={refreshCircle}
    >
      <PersonHeader person={person} />
      <LifeDates person={person} onEdit={editPerson} />
      <QuickActions personId={person.id} />
      {person.phone ? <PhoneActions phone={person.phone} /> : null}
      <PersonFamily person={person} />
      <PersonDatesSection personId={person.id} />
      <PersonStories personId={person.id} />
      <PersonMenu sheet={menuSheet} person={person} guardEdit={guardEdit} onEdit={editPerson} />
      <Sheet
        sheet={refusalSheet}
        title={t('people.cannotEdit.title')}
        message={t('people.cannotEdit.message')}
      >
        <Button label={t('people.cannotEdit.confirm')} onPress={refusalSheet.close} />
      </Sheet>
    </Screen>
  );
}

export function PersonScreen({ personId }: { personId: string }): ReactElement {
  return (
    <PersonQueryState personId={personId}>
      {(person) => <PersonDetails person={person} />}
    </PersonQueryState>
  );
}

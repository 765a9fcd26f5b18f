import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DuplicateSheet } from '@/components/people/DuplicateSheet';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonBasicFields } from '@/components/people/PersonBasicFields';
import { PersonField } from '@/components/people/PersonField';
import { FormChoiceChips, FormScreen, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Person } from '@/lib/queries/people';
import type { Family } from '@/lib/queries/relations';
import { getPersonName } from '@/utils/personName';

import { LinkFields } from './LinkFields';
import { roleDetails, type RelativeRole } from './relativeRoles';
import { RoleGrid } from './RoleGrid';
import { useRelativeForm } from './useRelativeForm';

type RelativeFormProps = { family: Family; person: Person; initialRole?: RelativeRole };

export function RelativeForm({ family, person, initialRole }: RelativeFormProps): ReactElement {
  const { t } = useTranslation();
  const state = useRelativeForm(family, person, initialRole);
  const { control } = state.linkForm;
  const { duplicate } = state;
  const [role, source] = useWatch({ control, name: ['role', 'source'] });

  return (
    <FormScreen
      title={t('relations.form.title')}
      submitLabel={t(`relations.form.submit.${role}`)}
      onSubmit={state.submit}
      isSubmitting={state.isPending}
      leaveGuard={state.leaveGuard}
    >
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <PersonAvatar person={person} />
          <View className="flex-1">
            <Text variant="name" numberOfLines={2}>
              {getPersonName(person)}
            </Text>
            <Text variant="secondary">{t('relations.form.role')}</Text>
          </View>
        </View>
        <RoleGrid selectedRole={role} onPress={state.changeRole} />
      </View>
      {family.people.length > 1 && (
        <FormChoiceChips
          control={control}
          name="source"
          label={t('relations.form.source')}
          options={[
            { value: 'new', label: t('relations.form.sources.new') },
            { value: 'existing', label: t('relations.form.sources.existing') },
          ]}
        />
      )}
      {source === 'new' ? (
        <PersonBasicFields
          form={state.personForm}
          isGenderHidden={roleDetails[role].gender !== undefined}
        />
      ) : (
        <Controller
          control={control}
          name="relativeId"
          render={({ field, fieldState }) => (
            <PersonField
              label={t('relations.form.person')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              excludedIds={[person.id]}
            />
          )}
        />
      )}
      <LinkFields control={control} family={family} personId={person.id} />
      {duplicate && (
        <DuplicateSheet
          sheet={state.duplicateSheet}
          person={duplicate}
          existingLabel={t('relations.form.linkDuplicate')}
          onOpenExisting={() => state.saveExisting(duplicate.id)}
          onAddAnyway={state.saveNew}
        />
      )}
    </FormScreen>
  );
}

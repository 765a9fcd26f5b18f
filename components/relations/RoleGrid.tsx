import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { mergeClassNames } from '@/utils/classNames';

import { relativeRoles, roleDetails, type RelativeRole } from './relativeRoles';

type RoleGridProps = {
  /** With a selected role the tiles are radio buttons; without one, plain buttons. */
  selectedRole?: RelativeRole;
  onPress: (role: RelativeRole) => void;
};

export function RoleGrid({ selectedRole, onPress }: RoleGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role={selectedRole ? 'radiogroup' : 'group'}
      aria-label={t('relations.form.role')}
      className="flex-row flex-wrap gap-2"
    >
      {relativeRoles.map((role) => {
        const isSelected = role === selectedRole;
        return (
          <Touchable
            key={role}
            role={selectedRole ? 'radio' : 'button'}
            aria-label={t(`relations.roles.${role}`)}
            aria-checked={selectedRole && isSelected}
            onPress={() => onPress(role)}
            className={mergeClassNames(
              'grow basis-[30%] items-center gap-1.5 rounded-[20px] border px-1 py-3',
              isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
            )}
          >
            <IconCircle
              name={roleDetails[role].icon}
              tint={isSelected ? 'surface' : roleDetails[role].tint}
              size={36}
            />
            <Text
              variant="strong"
              maxFontSizeMultiplier={1.4}
              className={mergeClassNames('text-center text-sm', isSelected && 'text-on-primary')}
            >
              {t(`relations.roles.${role}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

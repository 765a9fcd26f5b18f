import type { ReactElement } from 'react';

import { ListCard, ListRow, Section, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

const ROLES = [
  { role: 'owner', icon: 'key-outline', tint: 'birthday' },
  { role: 'editor', icon: 'create-outline', tint: 'event' },
  { role: 'contributor', icon: 'add-outline', tint: 'holiday' },
] as const;

export function RoleGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('sharing.members.rolesTitle')} variant="label">
      <ListCard>
        {ROLES.map(({ role, icon, tint }) => (
          <ListRow
            key={role}
            icon={icon}
            tint={tint}
            title={t(`circles.roles.${role}`)}
            subtitle={t(`sharing.members.roleDescriptions.${role}`)}
          />
        ))}
      </ListCard>
      <Text variant="secondary" className="px-1">
        {t('sharing.members.privateNote')}
      </Text>
    </Section>
  );
}

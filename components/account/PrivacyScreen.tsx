import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconCircle, Screen, ScreenHeader, Section, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useIsSignedIn } from '@/lib/session/sessionStore';

import { ExportOptions } from './ExportOptions';

const TOPICS = [
  { key: 'circle', icon: 'people-outline', tint: 'event' },
  { key: 'stories', icon: 'lock-closed-outline', tint: 'birthday' },
  { key: 'profile', icon: 'person-outline', tint: 'neutral' },
  { key: 'server', icon: 'server-outline', tint: 'holiday' },
  { key: 'messages', icon: 'mail-outline', tint: 'anniversary' },
  { key: 'control', icon: 'download-outline', tint: 'event' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen header={<ScreenHeader title={t('account.privacy.title')} />}>
      <Card tint="event" className="gap-1 p-5">
        <Text variant="headline">{t('account.privacy.headline')}</Text>
        <Text>{t('account.privacy.introduction')}</Text>
      </Card>
      {TOPICS.map(({ key, icon, tint }) => (
        <Card key={key} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconCircle name={icon} tint={tint} />
            <Text variant="name" role="heading" className="flex-1">
              {t(`account.privacy.${key}.title`)}
            </Text>
          </View>
          <Text className="text-text-muted">{t(`account.privacy.${key}.text`)}</Text>
        </Card>
      ))}
      {isSignedIn && (
        <Section title={t('account.export.title')} variant="label">
          <ExportOptions />
        </Section>
      )}
    </Screen>
  );
}

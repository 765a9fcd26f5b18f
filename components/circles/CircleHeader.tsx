import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Icon,
  ListCard,
  Logo,
  PageHeader,
  Sheet,
  Text,
  Touchable,
  useSheet,
  type PageHeaderProps,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useCircles } from '@/lib/queries/circles';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { setActiveCircleId } from '@/lib/session/sessionStore';

import { AddCircleActions } from './AddCircleActions';
import { CircleRow } from './CircleRow';

function CircleSwitcher(): ReactElement {
  const { t } = useTranslation();
  const activeCircle = useActiveCircle();
  const { data: circles = [] } = useCircles();
  const sheet = useSheet();
  return (
    <>
      <Touchable
        aria-label={t('circles.switchLabel', { name: activeCircle.name })}
        onPress={sheet.open}
        className="-mb-2 min-h-11 max-w-full flex-row items-center gap-1.5 self-start"
      >
        <View>
          <Logo size={22} />
        </View>
        <Text variant="label" numberOfLines={1} className="shrink text-[13px] text-primary">
          {activeCircle.name}
        </Text>
        <Icon name="chevron-down" size={15} color="primary" />
      </Touchable>
      <Sheet sheet={sheet} title={t('circles.title')}>
        <ListCard>
          {circles.map((circle) => (
            <CircleRow
              key={circle.id}
              circle={circle}
              role="radio"
              isChecked={circle.id === activeCircle.id}
              onPress={() => sheet.closeThen(() => setActiveCircleId(circle.id))}
            />
          ))}
        </ListCard>
        <AddCircleActions onNavigate={(href) => sheet.closeThen(() => router.push(href))} />
      </Sheet>
    </>
  );
}

/** A tab's header. The circle's name above the title opens a sheet to switch circles. */
export function CircleHeader(props: Omit<PageHeaderProps, 'eyebrow'>): ReactElement {
  return <PageHeader eyebrow={<CircleSwitcher />} {...props} />;
}

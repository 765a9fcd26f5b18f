import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useActiveCircle } from '@/lib/session/activeCircle';
import { mergeClassNames } from '@/utils/classNames';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { route: 'index', name: 'home', icon: 'home' },
  { route: 'people', name: 'people', icon: 'people' },
  { route: 'tree', name: 'tree', icon: 'leaf' },
  { route: 'chronicle', name: 'chronicle', icon: 'book' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

function renderTabLabel({
  focused,
  children,
}: {
  focused: boolean;
  children: string;
}): ReactElement {
  return (
    // Five labels share 320 pt. iOS shows a large label on a long press instead.
    <Text
      variant="caption"
      allowFontScaling={false}
      className={mergeClassNames('text-[11px]', focused && 'font-body-semibold text-primary')}
    >
      {children}
    </Text>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const circle = useActiveCircle();
  return (
    <Tabs
      // Switching circles resets each tab's search, filters and scroll position.
      screenLayout={({ children }) => <Fragment key={circle.id}>{children}</Fragment>}
      screenOptions={{
        headerShown: false,
        tabBarLabel: renderTabLabel,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          paddingHorizontal: 4,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={23}
                color={focused ? 'primary' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

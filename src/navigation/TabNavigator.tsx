import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components';
import { useUser } from '@/core/query/user';
import { useOpenVerificationAfterSignUp } from '@/screens/VerifyIdentity/hooks/useOpenVerificationAfterSignUp';
import { fontFamilies, useTheme } from '@/theme';
import { openDeferredLink } from './linking';
import { TABS } from './tabs';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const BottomTabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const uiMode = useUser().data?.uiMode ?? 'lite';
  const visibleTabs = TABS.filter((tab) => tab.uiMode === undefined || tab.uiMode === uiMode);
  // In this order, a new account's verification opens above the linked screen.
  useEffect(openDeferredLink, []);
  useOpenVerificationAfterSignUp();

  return (
    <BottomTabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.muted,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      {visibleTabs.map(({ name, component, icon }) => (
        <BottomTabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} tone={focused ? 'brand' : 'muted'} />
            ),
          }}
        />
      ))}
    </BottomTabs.Navigator>
  );
}

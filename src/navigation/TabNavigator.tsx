import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useAtomValue} from 'jotai';
import CompareIcon from 'lucide-static/icons/columns-3.svg';
import SearchIcon from 'lucide-static/icons/search.svg';
import SettingsIcon from 'lucide-static/icons/settings.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from 'styled-components/native';

import {traySizeAtom} from '@/atoms/compareTray';
import {Icon, type SvgSource} from '@/components/Icon';
import {CompareScreen} from '@/screens/CompareScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {sizes, spacing, typography} from '@/theme/theme';

import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const traySize = useAtomValue(traySizeAtom);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.tertiaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarStyle: {height: sizes.tabBar + insets.bottom, paddingTop: spacing.xs},
        tabBarBadgeStyle: {
          fontFamily: typography.badge.fontFamily,
          backgroundColor: colors.accent,
          color: colors.onAccent,
        },
      }}>
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions(t('common.tabs.search'), SearchIcon)}
      />
      <Tab.Screen
        name="Compare"
        component={CompareScreen}
        options={{
          ...createTabOptions(t('common.tabs.compare'), CompareIcon),
          tabBarBadge: traySize > 0 ? traySize : undefined,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), SettingsIcon)}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(title: string, icon: SvgSource): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon source={icon} size="large" color={focused ? 'accent' : 'tertiaryText'} />
    ),
  };
}

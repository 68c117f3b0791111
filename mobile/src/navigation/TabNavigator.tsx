import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../components/ui';
import { useMe } from '../hooks/me';
import { useListPrefetch } from '../hooks/useListPrefetch';
import { CallsScreen } from '../screens/calls/CallsScreen';
import { GreetingsScreen } from '../screens/greetings/GreetingsScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  selectedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={size}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation('ui', { keyPrefix: 'tabs' });
  const unreadCount = useMe().unread_message_count;
  const unreadBadge = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;
  useListPrefetch();

  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          ...createTabOptions(t('messages'), 'voicemail', 'voicemail'),
          ...(unreadCount > 0 && {
            tabBarBadge: unreadBadge,
            tabBarAccessibilityLabel: t('unreadMessages', { count: unreadCount }),
          }),
        }}
      />
      <Tab.Screen
        name="Calls"
        component={CallsScreen}
        options={createTabOptions(t('calls'), 'phone-outline', 'phone')}
      />
      <Tab.Screen
        name="Greetings"
        component={GreetingsScreen}
        options={createTabOptions(t('greetings'), 'microphone-outline', 'microphone')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings'), 'cog-outline', 'cog')}
      />
    </Tab.Navigator>
  );
}

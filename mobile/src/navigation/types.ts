import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from './AuthNavigator';
import type { CallerRuleParamList } from './callerRuleScreens';
import type { MessagesParamList } from './messagesScreens';
import type { SettingsParamList } from './settingsScreens';
import type { SetupParamList } from './setupScreens';

export type TabParamList = {
  Messages: undefined;
  Calls: undefined;
  Greetings: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  CallerRuleParamList &
  MessagesParamList &
  SettingsParamList &
  SetupParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

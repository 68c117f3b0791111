import type { GreetingTarget } from '../api/greetings';
import { BlockListScreen } from '../screens/blocks/BlockListScreen';
import { CountryPickerScreen } from '../screens/blocks/CountryPickerScreen';
import { ContactPickerScreen } from '../screens/contacts/ContactPickerScreen';
import { GreetingEditorScreen } from '../screens/greetings/GreetingEditorScreen';
import { GroupDetailScreen } from '../screens/groups/GroupDetailScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { Stack } from './Stack';

export type CallerRuleParamList = {
  GreetingEditor: GreetingTarget;
  Groups: undefined;
  GroupDetail: { groupId: string };
  ContactPicker: { purpose: 'group'; groupId: string } | { purpose: 'block' | 'greeting' };
  BlockList: { section: 'numbers' | 'rules' } | undefined;
  CountryPicker: undefined;
};

/** The screens that decide who hears which greeting, and who is rejected. */
export const callerRuleScreens = (
  <>
    <Stack.Screen name="GreetingEditor" component={GreetingEditorScreen} />
    <Stack.Screen name="Groups" component={GroupsScreen} />
    <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
    <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
    <Stack.Screen name="BlockList" component={BlockListScreen} />
    <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
  </>
);

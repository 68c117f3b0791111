import { BlockListScreen } from '../screens/blocks/BlockListScreen';
import { CountryPickerScreen } from '../screens/blocks/CountryPickerScreen';
import { ContactPickerScreen } from '../screens/contacts/ContactPickerScreen';
import { GroupDetailScreen } from '../screens/groups/GroupDetailScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { Stack } from './Stack';

export type PeopleParamList = {
  Groups: undefined;
  GroupDetail: { groupId: string };
  ContactPicker: { purpose: 'group'; groupId: string } | { purpose: 'block' | 'greeting' };
  BlockList: { section: 'numbers' | 'rules' } | undefined;
  CountryPicker: undefined;
};

export const peopleScreens = (
  <>
    <Stack.Screen name="Groups" component={GroupsScreen} />
    <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
    <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
    <Stack.Screen name="BlockList" component={BlockListScreen} />
    <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
  </>
);

import { ContactPickerScreen } from '../screens/contacts/ContactPickerScreen';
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
    <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
  </>
);

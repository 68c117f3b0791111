export type PeopleParamList = {
  Groups: undefined;
  GroupDetail: { groupId: string };
  ContactPicker: { purpose: 'group'; groupId: string } | { purpose: 'block' | 'greeting' };
  BlockList: undefined;
};

export const peopleScreens = <></>;

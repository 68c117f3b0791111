export type PlayerParamList = {
  MessageDetail: { messageId: string };
  GreetingEditor: {
    kind: 'default' | 'private' | 'foreign' | 'group' | 'caller';
    targetGroupId?: string;
    targetNumber?: string;
  };
};

export const playerScreens = <></>;

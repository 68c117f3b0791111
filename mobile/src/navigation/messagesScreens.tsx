import { CallerHistoryScreen } from '../screens/calls/CallerHistoryScreen';
import { MessageSearchScreen } from '../screens/messages/MessageSearchScreen';
import { Stack } from './Stack';

export type MessagesParamList = {
  MessageSearch: undefined;
  CallerHistory: { number: string };
};

export const messagesScreens = (
  <>
    <Stack.Screen name="MessageSearch" component={MessageSearchScreen} />
    <Stack.Screen name="CallerHistory" component={CallerHistoryScreen} />
  </>
);

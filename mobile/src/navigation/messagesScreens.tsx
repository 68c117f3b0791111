import { CallerHistoryScreen } from '../screens/calls/CallerHistoryScreen';
import { MessageDetailScreen } from '../screens/detail/MessageDetailScreen';
import { MessageSearchScreen } from '../screens/messages/MessageSearchScreen';
import { Stack } from './Stack';

export type MessagesParamList = {
  MessageDetail: { messageId: string };
  MessageSearch: undefined;
  CallerHistory: { number: string };
};

export const messagesScreens = (
  <>
    <Stack.Screen
      name="MessageDetail"
      component={MessageDetailScreen}
      // One message can open above another. Pass `pop: true` to open one that may be in the stack
      // already: the router would otherwise move it to the top, which freezes the native stack.
      getId={({ params }) => params.messageId}
      // iOS 26 goes back on a right swipe anywhere, which would include a drag on the waveform.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="MessageSearch" component={MessageSearchScreen} />
    <Stack.Screen name="CallerHistory" component={CallerHistoryScreen} />
  </>
);

import type { GreetingTarget } from '../api/greetings';
import { MessageDetailScreen } from '../screens/detail/MessageDetailScreen';
import { GreetingEditorScreen } from '../screens/greetings/GreetingEditorScreen';
import { Stack } from './Stack';

export type PlayerParamList = {
  MessageDetail: { messageId: string };
  GreetingEditor: GreetingTarget;
};

export const playerScreens = (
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
    <Stack.Screen name="GreetingEditor" component={GreetingEditorScreen} />
  </>
);

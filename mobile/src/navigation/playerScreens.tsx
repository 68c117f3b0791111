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
    {/* `getId` lets a push open one message above another. */}
    <Stack.Screen
      name="MessageDetail"
      component={MessageDetailScreen}
      getId={({ params }) => params.messageId}
      // iOS 26 goes back on a right swipe anywhere, which would include a drag on the waveform.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="GreetingEditor" component={GreetingEditorScreen} />
  </>
);

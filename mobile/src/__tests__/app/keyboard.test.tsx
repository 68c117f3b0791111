import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SCREEN_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

async function showKeyboard() {
  const layout = { x: 0, y: 0, width: 390, height: SCREEN_HEIGHT };
  const endCoordinates = { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  fireEvent(screen.getByTestId('root-stack'), 'layout', { nativeEvent: { layout }, persist() {} });
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

test('a screen that opens under an open keyboard is padded without another keyboard event', async () => {
  await renderApp({ isSignedIn: false });
  await showKeyboard();

  await pressButton('Accedi con la password');

  const rootStack = screen.getByTestId('root-stack');
  expect(rootStack).toContainElement(screen.getByLabelText('Password'));
  expect(rootStack).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

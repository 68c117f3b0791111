import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Mounts the component that an entry point has registered. Import this module before that one. */
export function renderRegisteredRoot() {
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();
  render(<Root />);
}

import '../support/nativeAudioSession';
import { renderRegisteredRoot } from '../support/nativeRoot';

import { screen } from '@testing-library/react-native';

import '../../../dev/index';
import { getCrashlytics } from '../../__mocks__/@react-native-firebase/crashlytics';
import { getMessaging } from '../../__mocks__/@react-native-firebase/messaging';

test('the debug entry point mounts Welcome without Firebase', async () => {
  renderRegisteredRoot();

  expect(await screen.findByRole('button', { name: 'Inviami un codice' })).toBeOnTheScreen();
  expect(getMessaging).not.toHaveBeenCalled();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

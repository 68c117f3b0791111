import '../support/nativeAudioSession';
import { renderRegisteredRoot } from '../support/nativeRoot';
import { nativeStoreBilling } from '../support/nativeStoreBilling';

import { screen } from '@testing-library/react-native';

import '../../../index';
import { setBackgroundMessageHandler } from '../../__mocks__/@react-native-firebase/messaging';

test('background pushes are handled without mounting the app', () => {
  expect(setBackgroundMessageHandler).toHaveBeenCalledTimes(1);
});

test('store transactions are observed from launch', () => {
  expect(nativeStoreBilling.observeTransactions).toHaveBeenCalledTimes(1);
});

test('the release entry point mounts Welcome on a fresh install', async () => {
  renderRegisteredRoot();

  expect(await screen.findByRole('button', { name: 'Inviami un codice' })).toBeOnTheScreen();
});

import { nativeAudioSession } from '../support/nativeAudioSession';

import { createAudioSession } from '../../services/native/audioSession';

async function startAudio() {}

test('a late release by the player keeps the session of the recorder active', async () => {
  const session = createAudioSession();
  await session.acquire('player', jest.fn(), startAudio);
  await session.acquire('recorder', jest.fn(), startAudio);

  session.release('player');

  expect(nativeAudioSession.isActive).toBe(true);
});

test('a failed start deactivates the session', async () => {
  const failToStart = () => Promise.reject(new Error('corrupt file'));

  const acquisition = createAudioSession().acquire('player', jest.fn(), failToStart);

  await expect(acquisition).rejects.toThrow('corrupt file');
  expect(nativeAudioSession.isActive).toBe(false);
});

test('a loss of audio focus is not reported after release', async () => {
  const session = createAudioSession();
  const onFocusLoss = jest.fn();
  await session.acquire('player', onFocusLoss, startAudio);
  session.release('player');

  nativeAudioSession.emitFocusLoss();

  expect(onFocusLoss).not.toHaveBeenCalled();
});

import '../support/nativeAudioSession';

import {
  directories,
  files,
  resetFileSystem,
  writeFile,
} from '../../__mocks__/@dr.pogodin/react-native-fs';
import { createAudioCache } from '../../services/native/audioCache';
import { createAudioRecorder } from '../../services/native/audioRecorder';
import { createAudioSession } from '../../services/native/audioSession';
import { sharing } from '../../services/native/sharing';

const CONTENT = new Uint8Array([0, 128, 255]).buffer;

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
});

test('a saved file keeps its bytes and is found after a restart', async () => {
  await createAudioCache().saveFile('first.m4a', CONTENT);

  expect(await createAudioCache().findFile('first.m4a')).toBe('file:///Documents/audio/first.m4a');
  expect(files.get('/Documents/audio/first.m4a')?.base64Content).toBe('AID/');
});

test('a new cache lists no files', async () => {
  expect(await createAudioCache().listFiles()).toEqual([]);
});

test('a saved file is listed by its name', async () => {
  await createAudioCache().saveFile('first.m4a', CONTENT);

  expect(await createAudioCache().listFiles()).toEqual(['first.m4a']);
});

test('the cache directory is excluded from backups', async () => {
  await createAudioCache().saveFile('first.m4a', CONTENT);

  expect(directories.get('/Documents/audio')).toEqual({ NSURLIsExcludedFromBackupKey: true });
});

test('an interrupted write leaves no truncated file to play', async () => {
  const cache = createAudioCache();
  writeFile.mockImplementationOnce(async (path) => {
    files.set(path, { base64Content: 'AA==', mtime: new Date() });
    throw new Error('ENOSPC');
  });

  await expect(cache.saveFile('first.m4a', CONTENT)).rejects.toThrow('ENOSPC');

  expect(await cache.findFile('first.m4a')).toBeNull();
});

test('concurrent saves of one file both succeed', async () => {
  const cache = createAudioCache();

  await Promise.all([cache.saveFile('first.m4a', CONTENT), cache.saveFile('first.m4a', CONTENT)]);

  expect([...files.keys()]).toEqual(['/Documents/audio/first.m4a']);
});

test('the least recently used file is evicted at the size cap', async () => {
  const cache = createAudioCache(2 * CONTENT.byteLength);
  await cache.saveFile('first.m4a', CONTENT);
  jest.advanceTimersByTime(1000);
  await cache.saveFile('second.m4a', CONTENT);
  jest.advanceTimersByTime(1000);
  await cache.findFile('first.m4a');

  await cache.saveFile('third.m4a', CONTENT);

  expect([...files.keys()]).toEqual(['/Documents/audio/first.m4a', '/Documents/audio/third.m4a']);
});

test('a file name with path separators stays inside the cache directory', async () => {
  const uri = await createAudioCache().saveFile('../messages/first.m4a', CONTENT);

  expect(uri).toBe('file:///Documents/audio/..-messages-first.m4a');
});

test('removing a file also removes its shared copy', async () => {
  const cache = createAudioCache();
  await sharing.shareAudio(await cache.saveFile('first.m4a', CONTENT), 'Messaggio.m4a');

  await cache.removeFile('first.m4a');

  expect(files.size).toBe(0);
});

test('removing a file that was never cached succeeds', async () => {
  await expect(createAudioCache().removeFile('first.m4a')).resolves.toBeUndefined();
});

test('clearing removes the last recording and a save in progress', async () => {
  const cache = createAudioCache();
  await createAudioRecorder(createAudioSession()).start(jest.fn(), jest.fn());

  await Promise.all([cache.saveFile('first.m4a', CONTENT), cache.clear()]);

  expect(files.size).toBe(0);
});

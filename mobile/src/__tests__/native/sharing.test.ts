import { files, resetFileSystem } from '../../__mocks__/@dr.pogodin/react-native-fs';
import Share from '../../__mocks__/react-native-share';
import { createAudioCache } from '../../services/native/audioCache';
import { sharing } from '../../services/native/sharing';

function cacheMessage() {
  return createAudioCache().saveFile('audio-key.m4a', new ArrayBuffer(3));
}

beforeEach(resetFileSystem);

test('text is shared without treating a dismissed sheet as an error', async () => {
  await sharing.shareText('Ciao, sono Marco');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Ciao, sono Marco', failOnCancel: false });
});

test('audio is shared as a copy in the caches directory, under a URI-safe name', async () => {
  const expectedPath = '/Caches/shared/Messaggio-di-Niccolo-1.m4a';

  await sharing.shareAudio(await cacheMessage(), 'Messaggio di Niccolò #1.m4a');

  expect(Share.open.mock.lastCall[0].url).toBe(`file://${expectedPath}`);
  expect(files.has(expectedPath)).toBe(true);
});

test('the same message can be shared twice', async () => {
  const uri = await cacheMessage();
  await sharing.shareAudio(uri, 'Messaggio.m4a');

  await expect(sharing.shareAudio(uri, 'Messaggio.m4a')).resolves.toBeUndefined();
});

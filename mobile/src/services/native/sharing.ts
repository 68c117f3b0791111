import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../types';
import {
  SHARED_AUDIO_DIRECTORY,
  createPrivateDirectory,
  removePathIfExists,
  sanitizeFileName,
} from './fileSystem';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareAudio(uri, fileName) {
    // The receiving app reads the copy after the sheet closes, so the next share removes it.
    await removePathIfExists(SHARED_AUDIO_DIRECTORY);
    await createPrivateDirectory(SHARED_AUDIO_DIRECTORY);
    const path = `${SHARED_AUDIO_DIRECTORY}/${sanitizeFileName(fileName)}`;
    await copyFile(uri, path);
    await Share.open({ url: `file://${path}`, type: 'audio/mp4', failOnCancel: false });
  },
};

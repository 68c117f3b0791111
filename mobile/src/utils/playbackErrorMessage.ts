import { ApiError, hasErrorCode } from '../api/ApiError';
import { i18n } from '../i18n';

/** Returns the Italian text for a failure to download or to play stored audio. */
export function getPlaybackErrorMessage(error: Error): string {
  const t = i18n.getFixedT(null, 'detail', 'player.errors');
  if (hasErrorCode(error, 'network_error')) {
    return t('offline');
  }
  return t(error instanceof ApiError ? 'download' : 'playback');
}

import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { setServerReachable, useConnectionStore } from '../store/connection';
import { expireSession, getAccessToken } from '../store/session';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
export const AUDIO_TIMEOUT_MS = 60_000;
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

/** `baseURL` is set at start-up from `Services.apiUrl`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Requests an audio body. `config` may change the method and add a request body. */
export async function fetchAudio(url: string, config?: AxiosRequestConfig): Promise<ArrayBuffer> {
  const response = await apiClient.request<ArrayBuffer>({
    url,
    responseType: 'arraybuffer',
    timeout: AUDIO_TIMEOUT_MS,
    ...config,
  });
  return response.data;
}

function getAuthorizationHeader(): string | undefined {
  const accessToken = getAccessToken();
  return accessToken === null ? undefined : `Bearer ${accessToken}`;
}

/** Hermes has no TextDecoder. The fields that the app reads from an error body are ASCII. */
function decodeAscii(content: ArrayBuffer): string {
  return Array.from(new Uint8Array(content), (byte) => String.fromCharCode(byte)).join('');
}

function readErrorBody(response: AxiosResponse): Partial<Schemas['ErrorResponse']> {
  if (!String(response.headers['content-type']).startsWith('application/json')) {
    return {};
  }
  const isBinary = response.config.responseType === 'arraybuffer';
  return isBinary ? JSON.parse(decodeAscii(response.data)) : response.data;
}

function createApiError({ response, message }: AxiosError): ApiError {
  if (response === undefined) {
    return new ApiError('network_error', message);
  }
  const { error } = readErrorBody(response);
  // A 503 with a specific code, such as `mail_unavailable`, comes from a server that is working.
  if (error !== undefined && error.code !== 'service_unavailable') {
    return new ApiError(error.code, error.message);
  }
  const isUnreachable = GATEWAY_ERROR_STATUSES.includes(response.status);
  return new ApiError(isUnreachable ? 'network_error' : 'internal_error', message);
}

apiClient.interceptors.request.use((config) => {
  if (!useConnectionStore.getState().hasNetwork) {
    throw new ApiError('network_error', 'The device has no network connection');
  }
  config.headers.Authorization = getAuthorizationHeader();
  return config;
});

apiClient.interceptors.response.use(
  (response) => {
    setServerReachable(true);
    return response;
  },
  (error: Error) => {
    if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) {
      throw error;
    }
    const apiError = createApiError(error);
    setServerReachable(apiError.code !== 'network_error');
    // A late refusal of a replaced token must not end the session that replaced it.
    const hasCurrentToken = error.config?.headers.Authorization === getAuthorizationHeader();
    if (apiError.code === 'unauthorized' && hasCurrentToken) {
      expireSession();
    }
    throw apiError;
  },
);

import { io } from 'socket.io-client';

import type { Unsubscribe } from '../services/types';
import { getAccessToken } from '../store/session';
import { RESOURCES, type Resource } from './resources';

const REFUSAL_RETRY_DELAY_MS = 10_000;

/** Keeps a socket open and calls `onChange` with the resources that need a refetch. */
export function subscribeToChanges(
  apiUrl: string,
  onChange: (resources: readonly Resource[]) => void,
): Unsubscribe {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: (sendCredentials) => sendCredentials({ token: getAccessToken() }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself unless the server refused or closed the socket. In that case
  // the refetch of `me` reveals whether the session was revoked.
  function retryAfterRefusal() {
    if (!socket.active) {
      retryTimer = setTimeout(() => {
        onChange(['me']);
        socket.connect();
      }, REFUSAL_RETRY_DELAY_MS);
    }
  }

  // The server does not replay the events of the time without a connection.
  socket.on('connect', () => onChange(RESOURCES));
  socket.on('changed', (event: { resources: Resource[] }) => onChange(event.resources));
  socket.on('connect_error', retryAfterRefusal);
  socket.on('disconnect', retryAfterRefusal);

  return () => {
    socket.off();
    socket.disconnect();
    clearTimeout(retryTimer);
  };
}

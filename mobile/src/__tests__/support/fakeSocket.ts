type Listener = (payload?: unknown) => void;

interface SocketOptions {
  auth(sendCredentials: (credentials: { token: string }) => void): void;
}

/** The part of a Socket.IO client that the app uses. `receive` plays the server's side. */
class FakeSocket {
  active = true;
  token: string | null = null;
  private readonly listeners = new Map<string, Listener>();

  constructor(private readonly options: SocketOptions) {
    this.connect();
  }

  connect() {
    this.active = true;
    this.options.auth(({ token }) => (this.token = token));
  }

  disconnect() {
    this.active = false;
  }

  on(eventName: string, listener: Listener) {
    this.listeners.set(eventName, listener);
  }

  off() {
    this.listeners.clear();
  }

  receive(eventName: string, payload?: unknown) {
    this.listeners.get(eventName)?.(payload);
  }
}

let latestSocket: FakeSocket | null = null;

export function createFakeSocket(_url: string, options: SocketOptions): FakeSocket {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getLatestSocket(): FakeSocket {
  if (latestSocket === null) {
    throw new Error('The app has not opened a socket');
  }
  return latestSocket;
}

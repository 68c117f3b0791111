import { RESOURCES } from '../../api/resources';
import { subscribeToChanges } from '../../api/socket';
import { startSession } from '../../store/session';
import { getLatestSocket } from '../support/fakeSocket';

function openSocket() {
  startSession('first-token');
  const onChange = jest.fn();
  const unsubscribe = subscribeToChanges('https://api.rispondo.test', onChange);
  return { onChange, socket: getLatestSocket(), unsubscribe };
}

beforeEach(() => jest.useFakeTimers());

test('a connection reports every resource as changed', () => {
  const { onChange, socket } = openSocket();

  socket.receive('connect');

  expect(onChange).toHaveBeenCalledWith(RESOURCES);
});

test.each(['connect_error', 'disconnect'])(
  'a %s by the server is retried with the current token',
  (eventName) => {
    const { socket } = openSocket();
    startSession('second-token');

    socket.active = false;
    socket.receive(eventName);
    jest.runOnlyPendingTimers();

    expect(socket).toMatchObject({ active: true, token: 'second-token' });
  },
);

test('unsubscribing cancels a pending retry', () => {
  const { socket, unsubscribe } = openSocket();
  socket.active = false;
  socket.receive('connect_error');

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(socket.active).toBe(false);
});

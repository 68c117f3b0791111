import type { Call } from '../../api/calls';
import type { Message, MessageDetail } from '../../api/messages';
import type { Schemas } from '../../api/types';
import { buildPage } from './builders';
import { START_TIME } from './clock';
import { ErrorReply, server } from './fakeServer';

let lastIndex = 0;

/** The fake address book names this caller Marco Bianchi. */
function buildCallerFields() {
  return {
    caller_number: '+393335550123',
    caller_withheld: false,
    revealed_number: null,
    is_foreign: false,
    caller_label: null,
    caller_country: null,
    started_at: START_TIME.toISOString(),
  };
}

export const WITHHELD_CALLER = { caller_number: null, caller_withheld: true };

/** Builds an unread, transcribed message with a unique id. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  lastIndex += 1;
  return {
    ...buildCallerFields(),
    id: `message-${lastIndex}`,
    call_id: `call-${lastIndex}`,
    audio_key: `audio-${lastIndex}`,
    duration_s: 24,
    transcript: 'La macchina è pronta.',
    transcript_state: 'done',
    read: false,
    excerpt: null,
    ...overrides,
  };
}

/** The transcript's words start one second apart. */
export function buildMessageDetail(overrides: Partial<MessageDetail> = {}): MessageDetail {
  const message = buildMessage(overrides);
  const words = (message.transcript?.split(' ') ?? []).map((text, index) => ({
    text,
    start_ms: index * 1000,
    phone_number: null,
  }));
  return { waveform: [20, 80, 50, 100, 30], words, ...message };
}

/** Builds a hung-up call with a unique id. */
export function buildCall(overrides: Partial<Call> = {}): Call {
  lastIndex += 1;
  return {
    ...buildCallerFields(),
    id: `call-${lastIndex}`,
    outcome: 'hung_up',
    greeting_id: null,
    block_rule: null,
    block_prefix: null,
    block_attempt: null,
    message: null,
    ...overrides,
  };
}

/** Serves the list and each detail, and applies read-state changes and deletions to them. */
export function serveMessages(initialMessages: Message[]): void {
  let messages = initialMessages;

  server.handle('GET /messages', ({ query }) =>
    buildPage(messages.filter((message) => !query.unread || !message.read)),
  );
  server.handle('GET /messages/:id', ({ path }) => {
    const message = messages.find(({ id }) => path === `/messages/${id}`);
    return message ? buildMessageDetail(message) : new ErrorReply(404, 'not_found');
  });
  server.handle('POST /messages/find-missing', ({ body }) => {
    const listedIds = new Set(messages.map(({ id }) => id));
    return { ids: (body as Schemas['MessageSelection']).ids.filter((id) => !listedIds.has(id)) };
  });
  server.handle('POST /messages/bulk-update', ({ body }) => {
    const { ids, read } = body as Schemas['MessageBulkUpdate'];
    messages = messages.map((message) =>
      ids.includes(message.id) ? { ...message, read } : message,
    );
  });
  server.handle('DELETE /messages/:id', ({ path }) => {
    messages = messages.filter(({ id }) => path !== `/messages/${id}`);
  });
  server.handle('POST /messages/bulk-delete', ({ body }) => {
    const { ids } = body as Schemas['MessageSelection'];
    messages = messages.filter(({ id }) => !ids.includes(id));
  });
}

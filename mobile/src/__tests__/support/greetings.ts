import type { Greeting, GreetingText } from '../../api/greetings';
import type { Schemas } from '../../api/types';
import { buildPage } from './builders';
import { server } from './fakeServer';

export const SYSTEM_GREETING_TEXT = 'Ciao, sono l’assistente della persona che hai chiamato.';

let lastIndex = 0;

/** Builds a synthetic default greeting with a unique id and audio key. */
export function buildGreeting(overrides: Partial<Greeting> = {}): Greeting {
  lastIndex += 1;
  return {
    id: `greeting-${lastIndex}`,
    kind: 'default',
    target_group_id: null,
    target_number: null,
    source: 'synthetic',
    audio_key: `greeting-audio-${lastIndex}`,
    duration_s: 7,
    tts_text: 'Ciao, sono Giulia.',
    language: 'it',
    created_at: '2026-12-01T09:00:00Z',
    ...overrides,
  };
}

/** Serves the list and all audio, and applies saves and deletions to the list. */
export function serveGreetings(initialGreetings: Greeting[] = []): void {
  let greetings = initialGreetings;
  let lastRule: Greeting;

  function replaceAudio(changes: Partial<Greeting>): Greeting {
    const greeting = { ...lastRule, ...changes, audio_key: `${lastRule.audio_key}-replaced` };
    greetings = [greeting, ...greetings.filter(({ id }) => id !== greeting.id)];
    return greeting;
  }

  server.handle('GET /greetings', () => buildPage(greetings));
  server.respond('GET /greetings/system', {
    text: SYSTEM_GREETING_TEXT,
    audio_key: 'system',
    duration_s: 9,
  });
  server.respond('GET /greetings/:id/audio', new ArrayBuffer(8));
  server.respond('POST /greetings/preview', new ArrayBuffer(8));
  server.handle('POST /greetings', ({ body }) => {
    const target = body as Schemas['GreetingTarget'];
    lastRule = greetings.find(({ kind }) => kind === target.kind) ?? buildGreeting(target);
    return lastRule;
  });
  server.handle('PUT /greetings/:id/text', ({ body }) =>
    replaceAudio({ source: 'synthetic', ...(body as GreetingText) }),
  );
  server.handle('PUT /greetings/:id/audio', () =>
    replaceAudio({ source: 'recorded', tts_text: null }),
  );
  server.handle('DELETE /greetings/:id', ({ path }) => {
    greetings = greetings.filter(({ id }) => path !== `/greetings/${id}`);
  });
}

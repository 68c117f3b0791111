import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes';
import { getAudioFileName, type MessageDetail } from '../../api/messages';
import { pressButton } from '../support/interactions';
import { server } from '../support/fakeServer';
import { buildMessageDetail, serveMessages } from '../support/messages';
import { navigateTo, renderApp } from '../support/renderApp';

export const MESSAGE_ID = 'opened-message';
export const AUDIO_FILE_NAME = getAudioFileName(MESSAGE_ID);

/** Serves one 24 s message from Marco Bianchi, with its audio. */
export function serveMessage(overrides: Partial<MessageDetail> = {}): void {
  serveMessages([buildMessageDetail({ id: MESSAGE_ID, ...overrides })]);
  server.respond('GET /messages/:id/audio', new ArrayBuffer(8));
}

export function openMessage(): Promise<void> {
  return navigateTo({ name: 'MessageDetail', params: { messageId: MESSAGE_ID } });
}

/** Opens the message of `serveMessage` and waits for its player. */
export async function renderMessage(
  options?: Parameters<typeof renderApp>[0],
): Promise<FakeServices> {
  const services = await renderApp(options);
  await openMessage();
  await screen.findByRole('adjustable');
  return services;
}

export async function startPlayback(): Promise<void> {
  await pressButton('Ascolta');
  await screen.findByRole('button', { name: 'Pausa' });
}

/** Opens the message and plays it up to `positionMs`. */
export async function renderPlayingMessage(positionMs = 0): Promise<FakeServices> {
  const services = await renderMessage();
  await startPlayback();
  act(() => services.audioPlayer.emitProgress(positionMs));
  return services;
}

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { lightColors } from '../../theme/colors';
import { pressButton } from '../support/interactions';
import { emitChanged } from '../support/renderApp';
import { renderMessage, renderPlayingMessage, serveMessage } from './renderMessage';

const SPOKEN_NUMBER_MESSAGE = {
  transcript: 'Chiama 02 5550 0177.',
  words: [
    { text: 'Chiama', start_ms: 0, phone_number: null },
    { text: '02 5550 0177.', start_ms: 800, phone_number: '+390255500177' },
  ],
};

test('dims no word before playback', async () => {
  serveMessage();
  await renderMessage();

  expect(await screen.findByText('pronta.')).toHaveStyle({ color: lightColors.text });
});

test('highlights the word being spoken and dims the later ones', async () => {
  serveMessage();
  await renderPlayingMessage(1500);

  expect(screen.getByText('La')).toHaveStyle({ color: lightColors.text });
  expect(screen.getByText('macchina')).toHaveStyle({ backgroundColor: lightColors.primaryTint });
  expect(screen.getByText('pronta.')).toHaveStyle({ color: lightColors.textSecondary });
});

test('tapping a word seeks to it', async () => {
  serveMessage();
  const { audioPlayer } = await renderPlayingMessage();

  await userEvent.press(screen.getByText('pronta.'));

  expect(audioPlayer.playback?.positionMs).toBe(3000);
});

test('tapping a word before playback moves the position without making a sound', async () => {
  serveMessage();
  const { audioPlayer } = await renderMessage();

  await userEvent.press(await screen.findByText('pronta.'));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 3 });
  expect(audioPlayer.playback).toBeNull();
});

test('tapping a spoken number dials it', async () => {
  serveMessage(SPOKEN_NUMBER_MESSAGE);
  const { links } = await renderMessage();

  await userEvent.press(await screen.findByRole('link', { name: '02 5550 0177' }));

  expect(links.openedUrls).toEqual(['tel:+390255500177']);
});

test('a screen reader dials a spoken number through an action', async () => {
  serveMessage(SPOKEN_NUMBER_MESSAGE);
  const { links } = await renderMessage();
  const transcript = await screen.findByRole('group', { name: SPOKEN_NUMBER_MESSAGE.transcript });
  const [action] = transcript.props.accessibilityActions;

  fireEvent(transcript, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(action.label).toBe('Chiama 02 5550 0177');
  await waitFor(() => expect(links.openedUrls).toEqual(['tel:+390255500177']));
});

test('copies the transcript', async () => {
  serveMessage();
  const { clipboard } = await renderMessage();

  await pressButton('Copia la trascrizione');

  expect(clipboard.copiedTexts).toEqual(['La macchina è pronta.']);
});

test('a pending transcript appears when the server finishes it, and playback continues', async () => {
  serveMessage({ transcript: null, transcript_state: 'pending' });
  const { audioPlayer } = await renderPlayingMessage(2000);
  expect(screen.getByText('Sto trascrivendo…')).toBeVisible();

  serveMessage({ read: true });
  await emitChanged('messages');

  expect(await screen.findByRole('group', { name: 'La macchina è pronta.' })).toBeVisible();
  expect(audioPlayer.playback?.positionMs).toBe(2000);
});

test.each(['failed', 'skipped'] as const)(
  'a %s transcription shows the unavailable text and the audio still plays',
  async (state) => {
    serveMessage({ transcript: null, transcript_state: state });

    const { audioPlayer } = await renderPlayingMessage();

    expect(screen.getByText('Trascrizione non disponibile')).toBeVisible();
    expect(audioPlayer.playback?.isPaused).toBe(false);
  },
);

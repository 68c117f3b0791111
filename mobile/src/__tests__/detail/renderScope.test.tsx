import { act, screen } from '@testing-library/react-native';

import { renderPlayingMessage, serveMessage } from './renderMessage';

const WORDS = Array.from({ length: 120 }, (_, index) => `parola${index}`);

/** A host element receives a new props object whenever the component that owns it renders. */
function findRerenderedElements(update: () => void) {
  const hostElements = screen.root.findAll((element) => typeof element.type === 'string');
  const initialProps = hostElements.map((element) => element.props);
  act(update);
  return hostElements.filter((element, index) => element.props !== initialProps[index]);
}

/** Plays from 10.2 s to `positionMs`, and returns what rendered outside the seek bar. */
async function getRerenderedContents(positionMs: number) {
  serveMessage({ read: true, duration_s: 120, transcript: WORDS.join(' ') });
  const { audioPlayer } = await renderPlayingMessage(10_200);
  await screen.findByText('parola10');
  const seekBarElements = screen.getByRole('adjustable').findAll(() => true);

  return findRerenderedElements(() => audioPlayer.emitProgress(positionMs))
    .filter((element) => !seekBarElements.includes(element))
    .map(({ props }) => (typeof props.children === 'string' ? props.children : props.role));
}

test('progress within a word re-renders only the seek bar', async () => {
  expect(await getRerenderedContents(10_300)).toEqual([]);
});

test('progress to the next word also re-renders the transcript, but only two of its words', async () => {
  expect(await getRerenderedContents(11_000)).toEqual(['group', 'parola10', 'parola11']);
});

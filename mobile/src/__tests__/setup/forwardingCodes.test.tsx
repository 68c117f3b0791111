import { screen, userEvent } from '@testing-library/react-native';

import { buildMe } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const route = { name: 'ForwardingCodes' } as const;
const BUSY_CODE = '**67*+390255500142#';

async function dialCode() {
  await pressButton('Apri il tastierino');
  await pressButton('L’ho composto');
}

test('the three codes open in the dialler in order, with # encoded', async () => {
  const { links } = await renderApp({ route });

  await dialCode();
  await dialCode();
  await dialCode();

  expect(links.openedUrls).toEqual([
    'tel:**67*+390255500142%23',
    'tel:**61*+390255500142**20%23',
    'tel:**62*+390255500142%23',
  ]);
});

test('opening the dialler does not mark the code as dialled', async () => {
  await renderApp({ route });

  await pressButton('Apri il tastierino');

  expect(screen.queryByText('Fatto')).not.toBeOnTheScreen();
});

test('a code can be copied', async () => {
  const { clipboard } = await renderApp({ route });

  await pressButton('Copia il codice');

  expect(clipboard.copiedTexts).toEqual([BUSY_CODE]);
});

test('a code that the dialler refuses remains with its copy button and instructions', async () => {
  await renderApp({ route, refusesUrls: true });

  await pressButton('Apri il tastierino');

  expect(await screen.findByText('Apri l’app Telefono')).toBeOnTheScreen();
  expect(screen.getByText(BUSY_CODE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copia il codice' })).toBeEnabled();
});

test('a code dialled by hand leads to the next one', async () => {
  await renderApp({ route, refusesUrls: true });

  await dialCode();

  expect(await screen.findByText('**61*+390255500142**20#')).toBeOnTheScreen();
});

test('the chosen delay is part of the no-answer code', async () => {
  await renderApp({ route });
  await pressButton('Se non rispondi');

  await userEvent.press(screen.getByRole('radio', { name: '15 s' }));

  expect(screen.getByText('**61*+390255500142**15#')).toBeOnTheScreen();
});

test('a new delay requires the no-answer code to be dialled again', async () => {
  await renderApp({ route });
  await pressButton('Se non rispondi');
  await dialCode();
  await pressButton(/Se non rispondi/);

  await userEvent.press(screen.getByRole('radio', { name: '10 s' }));

  expect(screen.queryByText('Fatto')).not.toBeOnTheScreen();
});

test('the delayed network gets the longest delay, with the advice to keep it', async () => {
  await renderApp({ route, me: buildMe({ network: 'iliad', delayed_network: 'iliad' }) });

  await pressButton('Se non rispondi');

  expect(screen.getByText('**61*+390255500142**30#')).toBeOnTheScreen();
  expect(screen.getByText(/ti consiglio l’attesa più lunga/)).toBeOnTheScreen();
});

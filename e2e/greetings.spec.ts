import type { Schemas } from '../mobile/src/api/types';
import type { Account, DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import {
  enterGreetingText,
  openGreetingEditor,
  saveGreeting,
  startNewRule,
  startRecording,
} from './support/greetings';

type Greeting = Schemas['Greeting'];

async function fetchGreeting(
  server: DevServer,
  account: Account,
  kind: Greeting['kind'],
): Promise<Greeting> {
  const { items } = await server.sendRequest('GET', '/greetings', { account });
  return items.find((greeting: Greeting) => greeting.kind === kind);
}

test('a greeting plays in place to its end', async ({ app, page }) => {
  await app.launchWithAccount();
  await app.openTab('Saluti');

  await page.getByRole('button', { name: 'Ascolta: Famiglia' }).click();

  await expect(page.getByRole('button', { name: 'Ferma: Famiglia' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ascolta: Famiglia' })).toBeVisible();
});

test('a withheld caller hears the recorded private greeting', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await openGreetingEditor(page, 'Numeri privati');
  await startRecording(page, 2);
  await page.getByRole('button', { name: 'Ferma la registrazione' }).click();
  await saveGreeting(page);

  const decision = await server.simulateCall(account.email, 'withheld');

  expect(await fetchGreeting(server, account, 'private')).toMatchObject({
    source: 'recorded',
    audio_key: decision.prompt_key,
  });
});

test('a caller hears the synthetic default greeting', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await openGreetingEditor(page, 'Personalizza il saluto');
  await enterGreetingText(page, 'Sono in riunione, ti richiamo.');
  await saveGreeting(page);

  const decision = await server.simulateCall(account.email, 'known');

  expect(await fetchGreeting(server, account, 'default')).toMatchObject({
    tts_text: 'Sono in riunione, ti richiamo.',
    audio_key: decision.prompt_key,
  });
});

test('a caller greeting plays instead of the greeting of that caller’s group', async ({
  app,
  page,
  server,
}) => {
  // In the sample data this number is in Famiglia, which has a greeting.
  const account = await app.launchWithAccount();
  await startNewRule(page, 'una persona');
  await page.getByRole('textbox').fill('347 555 0111');
  await page.getByRole('button', { name: 'Continua' }).click();
  await enterGreetingText(page, 'Ciao mamma, ti richiamo stasera.');
  await saveGreeting(page);

  const decision = await server.simulateCall(account.email, 'known', '+393475550111');

  expect(await fetchGreeting(server, account, 'caller')).toMatchObject({
    audio_key: decision.prompt_key,
  });
});

test('a +44 caller hears the English greeting and is flagged as abroad', async ({
  app,
  page,
  server,
}) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await openGreetingEditor(page, 'Dall’estero');
  await enterGreetingText(page, 'Hello, please leave a message.');
  await saveGreeting(page);

  const decision = await server.simulateCall(account.email, 'abroad');

  expect(await fetchGreeting(server, account, 'foreign')).toMatchObject({
    language: 'en',
    audio_key: decision.prompt_key,
  });
  await app.openTab('Messaggi');
  await expect(page.getByText('Estero · Regno Unito')).toBeVisible();
});

test('with the microphone denied, recording is disabled and synthetic text previews', async ({
  app,
  page,
}) => {
  await app.launchWithAccount({ withSampleData: false, permissions: { microphone: 'denied' } });
  await openGreetingEditor(page, 'Numeri privati');

  await page
    .getByRole('textbox')
    .fill('Non rispondo ai numeri privati. Lascia un messaggio dopo il bip.');
  await page.getByRole('button', { name: 'Ascolta l’anteprima' }).click();

  await expect(page.getByRole('button', { name: 'Ferma l’anteprima' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'La tua voce' })).toBeDisabled();
});

test('unspeakable text is refused and the previous greeting stays in service', async ({
  app,
  page,
  server,
}) => {
  const account = await app.launchWithAccount();
  const previousGreeting = await fetchGreeting(server, account, 'default');
  await openGreetingEditor(page, 'Modifica il saluto');

  await enterGreetingText(page, '🙂🙂');
  await page.getByRole('button', { name: 'Salva il saluto' }).click();

  await expect(page.getByText('Non riesco a leggere questo testo')).toBeVisible();
  const decision = await server.simulateCall(account.email, 'withheld');
  expect(decision.prompt_key).toBe(previousGreeting.audio_key);
});

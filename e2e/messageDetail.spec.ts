import { expect, test } from './support/fixtures';
import {
  buildLongTranscript,
  expectMessageToPlay,
  getPositionSeconds,
  openMessage,
  overrideMessageDetail,
  tapWaveform,
} from './support/messageDetail';

const TRANSCRIPTION_RETRIES_TIMEOUT_MS = 40_000;

test.describe('an open message', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchWithAccount();
    await openMessage(page, 'Marco Bianchi');
  });

  test('plays and its position advances', async ({ page }) => {
    await expectMessageToPlay(page);
  });

  test('seeks to a tapped word', async ({ page }) => {
    await page.getByText('richiamami', { exact: true }).click();

    await expect.poll(() => getPositionSeconds(page)).toBeGreaterThanOrEqual(5);
  });

  test('dials a number that the caller spoke in words', async ({ page }) => {
    await page.getByRole('link', { name: '02 5550 0177' }).click();

    const openedUrls = await page.evaluate(() => window.preview.fakes.links.openedUrls);
    expect(openedUrls).toEqual(['tel:+390255500177']);
  });

  test('is no longer counted as unread', async ({ page }) => {
    await page.getByRole('button', { name: 'Indietro' }).click();

    await expect(page.getByRole('tab', { name: 'Messaggi, 1 non letto' })).toBeVisible();
  });

  test('plays again offline', async ({ app, page }) => {
    await expectMessageToPlay(page);
    await page.getByRole('button', { name: 'Indietro' }).click();
    await app.configure({ isConnected: false });

    await openMessage(page, 'Marco Bianchi');

    await expectMessageToPlay(page);
  });
});

test('a message deleted on another phone leaves no audio or transcript on this one', async ({
  app,
  page,
  server,
}) => {
  const account = await app.launchWithAccount();
  await openMessage(page, 'Marco Bianchi');
  await expectMessageToPlay(page);
  await page.getByRole('button', { name: 'Indietro' }).click();
  const { items: messages } = await server.sendRequest('GET', '/messages', { account });

  await server.sendRequest('DELETE', `/messages/${messages[0].id}`, { account });

  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('audio')).keys()).length))
    .toBe(0);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('queries')))
    .not.toContain('La macchina è pronta');
});

test('a seek in a 120 s message scrolls to the spoken word and keeps the player in view', async ({
  app,
  page,
}) => {
  await overrideMessageDetail(page, buildLongTranscript());
  await app.launchWithAccount();
  await openMessage(page, 'Mamma');
  await expect(page.getByText('−2:00')).toBeVisible();

  await tapWaveform(page, 0.99);

  await expect(page.getByText('Arrivederci.')).toBeInViewport();
  await expect(page.getByRole('slider')).toBeInViewport();
});

test('after a failed transcription the detail shows the unavailable text and the audio plays', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await server.setTranscriptionFails(true);

  await server.simulateCall(email, 'known');
  await openMessage(page, 'Marco Bianchi');

  await expect(page.getByText('Non ho potuto trascrivere')).toBeVisible({
    timeout: TRANSCRIPTION_RETRIES_TIMEOUT_MS,
  });
  await expect(page.getByText('Trascrizione non disponibile').last()).toBeVisible();
  await expectMessageToPlay(page);
});

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '../../mobile/src/api/types';

type MessageDetail = Schemas['MessageDetail'];

const LONG_MESSAGE_DURATION_S = 120;
const LONG_MESSAGE_PARAGRAPH =
  'Ho controllato i freni, le gomme e la batteria, e per ora è tutto in ordine. ' +
  'Il preventivo resta quello di cui abbiamo parlato martedì, senza sorprese. ';

/** Opens the newest message from `callerName` in the Messages tab. */
export async function openMessage(page: Page, callerName: string): Promise<void> {
  await page.getByRole('button', { name: callerName }).first().click();
  await expect(page.getByRole('slider')).toBeVisible();
}

export async function getPositionSeconds(page: Page): Promise<number> {
  return Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
}

export async function expectMessageToPlay(page: Page): Promise<void> {
  const initialSeconds = await getPositionSeconds(page);
  await page.getByRole('button', { name: 'Ascolta' }).click();
  await expect.poll(() => getPositionSeconds(page)).toBeGreaterThan(initialSeconds);
}

/** Taps the waveform at `fraction` of its width. */
export async function tapWaveform(page: Page, fraction: number): Promise<void> {
  const slider = page.getByRole('slider');
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: width * fraction, y: 8 } });
}

/** Changes fields of every message detail that the server returns. */
export async function overrideMessageDetail(
  page: Page,
  overrides: Partial<MessageDetail>,
): Promise<void> {
  await page.route(/\/messages\/[\da-f-]{36}$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...overrides } });
  });
  // The player takes its duration from the list's copy of the message, which is shown first.
  const { duration_s } = overrides;
  if (duration_s !== undefined) {
    await page.route('/messages?*', async (route) => {
      const json = await (await route.fetch()).json();
      const items = json.items.map((message: object) => ({ ...message, duration_s }));
      await route.fulfill({ json: { ...json, items } });
    });
  }
}

/** About 300 words, of which the last is "Arrivederci." The call simulator has no script this long. */
export function buildLongTranscript(): Partial<MessageDetail> {
  const transcript = `${LONG_MESSAGE_PARAGRAPH.repeat(11)}Arrivederci.`;
  const words = transcript.split(' ').map((text, index, texts) => ({
    text,
    start_ms: Math.round((index / texts.length) * LONG_MESSAGE_DURATION_S * 1000),
    phone_number: null,
  }));
  return { transcript, words, duration_s: LONG_MESSAGE_DURATION_S };
}

import { resolve } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test, type Fixtures } from './fixtures';

/** The number of the sample contact whose name has 40 characters. */
export const LONG_NAME_NUMBER = '+393665550172';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const MAX_CAPTURE_COUNT = 5;

/** Repeats the capture until two in a row are equal, or a scene turns out never to be static. */
async function saveScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // This rule requires a `tabIndex` on every scroll view that holds only text, for a browser's
    // keyboard. VoiceOver and TalkBack scroll a native view without it, so the app sets none.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/**
 * Captures a screen on each phone size and in each colour scheme, and checks it with axe.
 * `openScene` must end by waiting for an element of the state to capture.
 */
export function defineScene(
  name: string,
  openScene: (fixtures: Fixtures & { page: Page }) => Promise<void>,
): void {
  for (const { width, height, insets } of PHONES) {
    test(`${name} at ${width}x${height}`, async ({ app, page, server }) => {
      await page.setViewportSize({ width, height });
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openScene({ app, page, server });

      // Both captures precede the slower checks, so that a toast is still visible in the second.
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, `${OUTPUT_DIRECTORY}/${name}-${width}-${colorScheme}.png`);
      }
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await findAccessibilityViolations(page), colorScheme).toEqual([]);
      }
    });
  }
}

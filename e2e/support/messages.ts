import type { Locator, Page } from '@playwright/test';

/** Drags from the centre of `target` and leaves the pointer down. */
export async function startDrag(target: Locator, { x = 0, y = 0 }): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.evaluate((element) => element.getBoundingClientRect());
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 });
}

export async function swipeElement(
  target: Locator,
  offset: { x?: number; y?: number },
): Promise<void> {
  await startDrag(target, offset);
  await target.page().mouse.up();
}

export async function searchMessages(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Cerca nei messaggi' }).click();
  await page.getByRole('searchbox').fill(query);
}

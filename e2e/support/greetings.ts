import { expect, type Page } from '@playwright/test';

/** `name` is part of the name of a row, or of the default greeting's card. */
export async function openGreetingEditor(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Saluti' }).click();
  await page.getByRole('button', { name }).first().click();
}

export async function startNewRule(page: Page, name: 'un gruppo' | 'una persona'): Promise<void> {
  await page.getByRole('tab', { name: 'Saluti' }).click();
  await page.getByRole('button', { name: 'Nuovo saluto' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function enterGreetingText(page: Page, text: string): Promise<void> {
  await page.getByRole('radio', { name: 'Voce sintetica' }).click();
  await page.getByRole('textbox', { name: 'Testo del saluto' }).fill(text);
}

/** Returns while still recording, once the timer has reached `durationSeconds`. */
export async function startRecording(page: Page, durationSeconds: number): Promise<void> {
  await page.getByRole('button', { name: 'Inizia a registrare' }).click();
  const getSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(-2));
  await expect.poll(getSeconds).toBeGreaterThanOrEqual(durationSeconds);
}

export async function saveGreeting(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Salva il saluto' }).click();
  await expect(page.getByRole('heading', { name: 'Casi speciali' })).toBeVisible();
}

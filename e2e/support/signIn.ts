import type { Page } from '@playwright/test';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'La tua e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Inviami un codice' }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Codice di 6 cifre' }).fill(code);
}

export async function submitPassword(page: Page, email: string, password: string): Promise<void> {
  await page.getByRole('textbox', { name: 'La tua e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Accedi con la password' }).click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Accedi', exact: true }).click();
}

import { screen, userEvent } from '@testing-library/react-native';

import type { GreetingTarget } from '../../api/greetings';
import { navigateTo, renderApp } from '../support/renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

export async function renderGreetingsTab(options?: RenderOptions) {
  const services = await renderApp(options);
  await userEvent.press(await screen.findByRole('tab', { name: 'Saluti' }));
  return services;
}

/** Opens the editor above the tab and waits for its form. */
export async function renderEditor(target: GreetingTarget, options?: RenderOptions) {
  const services = await renderGreetingsTab(options);
  await navigateTo({ name: 'GreetingEditor', params: target });
  await screen.findByRole('radio', { name: 'Voce sintetica' });
  return services;
}

export function getSaveButton() {
  return screen.getByRole('button', { name: 'Salva il saluto' });
}

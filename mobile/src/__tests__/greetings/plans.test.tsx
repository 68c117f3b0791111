import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '../support/builders';
import { buildGreeting, serveGreetings, SYSTEM_GREETING_TEXT } from '../support/greetings';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { renderGreetingsTab } from './renderGreetings';

const DELETE_LABEL = 'Elimina il saluto: Saluto predefinito';

beforeEach(() => serveGreetings([buildGreeting()]));

describe('Basic', () => {
  const me = buildMe({ subscription: { plan: 'basic_year' } });

  test('the upgrade prompt leads to the paywall', async () => {
    await renderGreetingsTab({ me });

    await pressButton('Passa a Premium');

    expect(getCurrentRoute()?.name).toBe('Paywall');
  });

  test('quotes the system greeting and lists the saved ones as unused', async () => {
    await renderGreetingsTab({ me });

    expect(await screen.findByText(`«${SYSTEM_GREETING_TEXT}»`)).toBeVisible();
    expect(await screen.findByText('Saluti in pausa')).toBeVisible();
  });

  test('can delete a greeting that was saved on Premium', async () => {
    await renderGreetingsTab({ me });

    await pressButton(DELETE_LABEL);
    await pressButton('Elimina');

    await screen.findByText('Ho eliminato il saluto.');
    await waitFor(() =>
      expect(screen.queryByText('Saluti in pausa', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('the editor shows the upgrade prompt instead of its form', async () => {
    await renderApp({ me, route: { name: 'GreetingEditor', params: { kind: 'default' } } });

    expect(screen.getByRole('button', { name: 'Passa a Premium' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Salva il saluto' })).toBeNull();
  });
});

describe('expired', () => {
  const me = buildMe({ subscription: { status: 'expired' } });

  test('says that callers hear the unavailable prompt, and offers the renewal', async () => {
    await renderGreetingsTab({ me });

    expect(screen.getByText(/non è al momento disponibile/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Rinnova l’abbonamento' })).toBeVisible();
  });

  test('saved greetings are read-only', async () => {
    await renderGreetingsTab({ me });

    expect(
      await screen.findByRole('button', { name: 'Ascolta: Saluto predefinito' }),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: DELETE_LABEL })).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import type { FakeSettings } from '../../../dev/fakes/settings';
import { pressButton } from '../support/interactions';
import { renderApp, returnToForeground } from '../support/renderApp';

const PICKER_ROUTE = { name: 'ContactPicker', params: { purpose: 'block' } } as const;

async function openNumberForm(settings: FakeSettings) {
  const services = await renderApp({ ...settings, route: { name: 'BlockList' } });
  await pressButton('Aggiungi un numero');
  return services;
}

test('opening a number form does not request the permission', async () => {
  const services = await openNumberForm({ permissions: { contacts: 'requestable' } });

  expect(screen.getByText(/La rubrica resta sul telefono/)).toBeOnTheScreen();
  expect(services.permissions.statuses.contacts).toBe('requestable');
});

test('granting the permission opens the picker', async () => {
  await openNumberForm({ permissions: { contacts: 'requestable' } });

  await pressButton('Scegli dai contatti');

  expect(await screen.findByText('Andrea Esposito')).toBeOnTheScreen();
});

test('denying the permission leaves manual entry only', async () => {
  await openNumberForm({ permissions: { contacts: 'requestable' }, promptResult: 'denied' });

  await pressButton('Scegli dai contatti');

  expect(await screen.findByText(/puoi solo scrivere i numeri a mano/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Numero di telefono')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  const services = await openNumberForm({ permissions: { contacts: 'denied' } });

  await pressButton('Apri impostazioni');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('a permission granted in the system settings is used on return', async () => {
  const services = await openNumberForm({ permissions: { contacts: 'denied' } });

  services.permissions.statuses.contacts = 'granted';
  await returnToForeground();

  expect(await screen.findByRole('button', { name: 'Scegli dai contatti' })).toBeOnTheScreen();
});

test('the group list requests the permission', async () => {
  await renderApp({ route: { name: 'Groups' }, permissions: { contacts: 'requestable' } });

  await pressButton(/La tua rubrica/);

  expect(await screen.findByText('La uso per dirti chi ha chiamato')).toBeOnTheScreen();
});

test('an open picker hides the contacts when the permission is revoked', async () => {
  const services = await renderApp({ route: PICKER_ROUTE });
  await screen.findByText('Andrea Esposito');

  services.permissions.statuses.contacts = 'denied';
  await returnToForeground();

  expect(await screen.findByText('Non vedo i tuoi contatti')).toBeOnTheScreen();
});

test('a failed address book read can be retried', async () => {
  const services = createFakeServices();
  const getContacts = jest
    .spyOn(services.addressBook, 'getContacts')
    .mockRejectedValue(new Error('Contacts provider is unavailable'));
  await renderApp({ services, route: PICKER_ROUTE });
  await screen.findByText('Non riesco a leggere la rubrica');

  getContacts.mockRestore();
  await pressButton('Riprova');

  expect(await screen.findByText('Andrea Esposito')).toBeOnTheScreen();
});

import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakes';
import { applyFakeSettings, type FakeSettings } from '../../../dev/fakes/settings';
import type { Me } from '../../api/me';
import type { Resource } from '../../api/resources';
import { App } from '../../App';
import { navigationRef } from '../../navigation/navigationRef';
import type { RootStackParamList } from '../../navigation/types';
import { START_TIME } from './clock';
import { server } from './fakeServer';
import { getLatestSocket } from './fakeSocket';

export const STORED_TOKEN = 'stored-token';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface RenderOptions extends FakeSettings {
  /** Fakes that the test has already scripted. */
  services?: FakeServices;
  isSignedIn?: boolean;
  /** The response to `GET /me`. */
  me?: Me;
  /** Opened on top of the initial screen. */
  route?: Route;
}

// Timers then fire only while a test waits, so neither the date nor the machine's speed matters.
beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME.toDate() });
});

/** Mounts the app without waiting for a navigator, which some launches never show. */
export async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await act(async () => {});
}

function waitForNavigator(): Promise<void> {
  return waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Mounts the whole app on fakes, waits for its first screen and returns the fakes. */
export async function renderApp(options: RenderOptions = {}): Promise<FakeServices> {
  const { services = createFakeServices(), isSignedIn = true, me, route, ...settings } = options;
  applyFakeSettings(services, settings);
  if (isSignedIn) {
    await services.tokenStorage.saveToken(STORED_TOKEN);
  }
  if (me) {
    server.respond('GET /me', me);
  }
  await launchApp(services);
  await waitForNavigator();
  if (route) {
    await navigateTo(route);
  }
  return services;
}

/** Simulates a cold start: only what `services` has stored survives. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
  await waitForNavigator();
}

export async function navigateTo({ name, params }: Route): Promise<void> {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

export function getCurrentRoute() {
  return navigationRef.current?.getCurrentRoute();
}

export async function returnToForeground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_call, index) => results[index]?.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('background')));
  await act(async () => listeners.forEach((listener) => listener('active')));
}

export async function setConnected(services: FakeServices, isConnected: boolean): Promise<void> {
  await act(async () => services.connectivity.setConnected(isConnected));
}

/** Delivers the server's `changed` event over the socket. */
export async function emitChanged(...resources: Resource[]): Promise<void> {
  await act(async () => getLatestSocket().receive('changed', { resources }));
}

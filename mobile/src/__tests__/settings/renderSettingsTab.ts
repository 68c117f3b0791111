import { renderApp } from '../support/renderApp';

export function renderSettingsTab(options?: Parameters<typeof renderApp>[0]) {
  return renderApp({ route: { name: 'Tabs', params: { screen: 'Settings' } }, ...options });
}

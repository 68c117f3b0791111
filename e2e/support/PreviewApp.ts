import type { Page } from '@playwright/test';

import type { FakeSettings } from '../../mobile/dev/fakes/settings';
import { ACCESS_TOKEN_KEY } from '../../mobile/dev/fakes/storage';
import { FAKE_SETTINGS_KEY } from '../../mobile/dev/preview/controls';
import type { Account, AccountOptions, DevServer } from './DevServer';

/** Starts and scripts the app. Read the fakes with `page.evaluate(() => window.preview.fakes)`. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly server: DevServer,
  ) {}

  /** Starts a new installation, signed in when `account` is given. */
  async launch({ account, ...settings }: FakeSettings & { account?: Account } = {}): Promise<void> {
    const storageItems = {
      [FAKE_SETTINGS_KEY]: JSON.stringify(settings),
      ...(account && { [ACCESS_TOKEN_KEY]: account.accessToken }),
    };
    // This page shares the preview's origin, and so its storage, without starting the app.
    await this.page.goto('/health');
    await this.page.evaluate((items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, storageItems);
    await this.page.goto('/preview/');
  }

  /** Creates an account and launches the app signed in to it. */
  async launchWithAccount({
    template,
    withSampleData,
    ...settings
  }: FakeSettings & AccountOptions = {}): Promise<Account> {
    const account = await this.server.createAccount({ template, withSampleData });
    await this.launch({ account, ...settings });
    return account;
  }

  /** Changes the fakes of the running app. The changes survive `restart`. */
  async configure(settings: FakeSettings): Promise<void> {
    await this.page.evaluate((changes) => window.preview.configure(changes), settings);
  }

  async restart(): Promise<void> {
    await this.page.reload();
  }

  async openTab(name: 'Messaggi' | 'Chiamate' | 'Saluti' | 'Impostazioni'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }
}

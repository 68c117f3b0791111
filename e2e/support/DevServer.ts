import { expect, type APIRequestContext } from '@playwright/test';

import type { DevState } from '../../mobile/dev/preview/panel/devServer';
import { apiUrl } from './environment';

export interface Account {
  email: string;
  password: string;
  accessToken: string;
}

export interface AccountOptions {
  template?: 'premium' | 'basic' | 'expired' | 'new';
  /** Defaults to true, except for the `new` template. */
  withSampleData?: boolean;
}

type CallScenario = 'known' | 'withheld' | 'revealed' | 'abroad' | 'hang_up' | 'setup_test';

/** Arranges and inspects the server's state. Every method throws on an error status. */
export class DevServer {
  constructor(private readonly request: APIRequestContext) {}

  /** Creates an account that no other test uses. */
  async createAccount({
    template = 'premium',
    withSampleData = template !== 'new',
  }: AccountOptions = {}): Promise<Account> {
    const credentials = await this.sendRequest('POST', '/dev/accounts', {
      data: { template, with_sample_data: withSampleData },
    });
    const session = await this.sendRequest('POST', '/auth/password', { data: credentials });
    return { ...credentials, accessToken: session.access_token };
  }

  simulateCall(email: string, scenario: CallScenario, callerNumber?: string) {
    return this.sendRequest('POST', '/dev/calls', {
      data: { email, scenario, caller_number: callerNumber },
    });
  }

  async setTranscriptionFails(fails: boolean): Promise<void> {
    await this.sendRequest('PUT', '/dev/transcription', { data: { fails } });
  }

  getState(): Promise<DevState> {
    return this.sendRequest('GET', '/dev/state');
  }

  /** Waits for a code e-mailed to `recipient` and returns the newest one. */
  async getEmailedCode(recipient: string): Promise<string> {
    const findCode = async () => {
      const { emails } = await this.getState();
      return emails.find((email) => email.recipient === recipient)?.code ?? '';
    };
    await expect.poll(findCode).not.toBe('');
    return findCode();
  }

  /** Returns the JSON body, if any. With `account`, the request is authenticated. */
  async sendRequest(
    method: string,
    path: string,
    { account, data }: { account?: Account; data?: object } = {},
  ) {
    const response = await this.request.fetch(`${apiUrl}${path}`, {
      method,
      data,
      headers: account && { Authorization: `Bearer ${account.accessToken}` },
      failOnStatusCode: true,
      // Retries only ECONNRESET: the server can close an idle connection just as it is reused.
      maxRetries: 1,
    });
    return response.status() === 204 ? undefined : response.json();
  }
}

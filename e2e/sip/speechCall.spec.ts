import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { serverEnvironment } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { expectMessageToPlay, openMessage } from '../support/messageDetail';

const BACKEND_DIRECTORY = resolve(__dirname, '../../backend');
const SPEECH_CALL_MODULE = 'tests.support.gateway.speech_call';

/** Resolves once SIPp has heard the greeting, spoken and hung up. */
async function placeSpeechCall(serviceNumber: string, callerNumber: string): Promise<void> {
  const callArguments = [
    serverEnvironment.SIP_PORT,
    serviceNumber,
    '--caller-number',
    callerNumber,
  ];
  await promisify(execFile)(
    'poetry',
    ['run', 'python', '-m', SPEECH_CALL_MODULE, ...callArguments],
    { cwd: BACKEND_DIRECTORY },
  );
}

test('a SIP call with real speech appears without a refresh and plays', async ({
  app,
  page,
  server,
}) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  const me = await server.sendRequest('GET', '/me', { account });
  await expect(page.getByText('Ancora nessun messaggio')).toBeVisible();

  await placeSpeechCall(me.service_number, '+393335550123');

  await openMessage(page, 'Marco Bianchi');
  await expectMessageToPlay(page);
});

import { pressButton } from './interactions';
import { buildMessage, serveMessages } from './messages';
import { renderApp } from './renderApp';

/** Opens a message from `number` and presses its action named `actionName`. */
export async function pressMessageAction(number: string, actionName: string): Promise<void> {
  const message = buildMessage({ caller_number: number });
  serveMessages([message]);
  await renderApp({ route: { name: 'MessageDetail', params: { messageId: message.id } } });
  await pressButton(actionName);
}

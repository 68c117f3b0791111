import type { SentPush } from './devServer';
import { Section } from './fields';
import { getPhoneWindow } from './phoneFrame';

const MAX_NOTIFICATION_COUNT = 3;

function tapNotification({ data }: SentPush): void {
  const { push } = getPhoneWindow().preview.fakes;
  push.emit({ trigger: 'tapped', kind: data.kind, messageId: data.message_id });
}

export function NotificationSection({ pushes }: { pushes: SentPush[] }) {
  return (
    <Section title="Notifications">
      {pushes.length === 0 && <p>Pushes to this phone appear here. Click one to open it.</p>}
      {pushes.slice(0, MAX_NOTIFICATION_COUNT).map((push) => (
        <button key={push.id} className="notification" onClick={() => tapNotification(push)}>
          {push.data.title}
          <small>{push.data.body}</small>
        </button>
      ))}
    </Section>
  );
}

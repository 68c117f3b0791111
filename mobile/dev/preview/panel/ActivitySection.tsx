import type { DevState } from './devServer';
import { Section } from './fields';
import type { PhoneState } from './phoneFrame';

interface ActivitySectionProps {
  phone: PhoneState;
  lastEmail: DevState['emails'][number] | undefined;
}

export function ActivitySection({ phone, lastEmail }: ActivitySectionProps) {
  const { lastSharedItem } = phone;
  const valuesByLabel = {
    'E-mailed code': lastEmail && `${lastEmail.code} to ${lastEmail.recipient}`,
    'Opened URL': phone.lastOpenedUrl,
    Copied: phone.lastCopiedText,
    Shared:
      lastSharedItem && ('text' in lastSharedItem ? lastSharedItem.text : lastSharedItem.fileName),
  };

  return (
    <Section title="Latest output">
      <dl>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd title={value}>{value ?? '–'}</dd>
          </div>
        ))}
      </dl>
    </Section>
  );
}

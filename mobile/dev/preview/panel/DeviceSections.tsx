import { useMutation } from '@tanstack/react-query';

import type { FakeSettings } from '../../fakes/settings';
import { Section, Select, Toggle } from './fields';
import { getPhoneWindow, restartPhone, type PhoneState } from './phoneFrame';

const PERMISSIONS = [
  { name: 'microphone', label: 'Microphone' },
  { name: 'contacts', label: 'Contacts' },
  { name: 'notifications', label: 'Notifications' },
] as const;

function useConfigurePhone() {
  return useMutation({
    mutationFn: async (changes: FakeSettings) => getPhoneWindow().preview.configure(changes),
  }).mutate;
}

export function DeviceSection({ phone }: { phone: PhoneState }) {
  const configurePhone = useConfigurePhone();

  return (
    <Section title="Device">
      <Toggle
        label="Offline"
        value={!phone.isConnected}
        onChange={(isOffline) => configurePhone({ isConnected: !isOffline })}
      />
      <Toggle
        label="Tablet"
        value={phone.deviceType === 'tablet'}
        onChange={(isTablet) =>
          configurePhone({ deviceType: isTablet ? 'tablet' : 'phone' }, { onSuccess: restartPhone })
        }
      />
      <Toggle
        label="Refuse the dialler and links"
        value={phone.refusesUrls}
        onChange={(refusesUrls) => configurePhone({ refusesUrls })}
      />
      {PERMISSIONS.map(({ name, label }) => (
        <Select
          key={name}
          label={label}
          options={['granted', 'requestable', 'denied']}
          value={phone.permissions[name]}
          onChange={(status) => configurePhone({ permissions: { [name]: status } })}
        />
      ))}
      <button onClick={restartPhone}>Restart the app</button>
    </Section>
  );
}

export function StoreSection({ phone }: { phone: PhoneState }) {
  const configurePhone = useConfigurePhone();

  return (
    <Section title="Store">
      <Select
        label="Connection"
        options={['available', 'unreachable', 'unresponsive']}
        value={phone.storeState}
        onChange={(storeState) => configurePhone({ storeState })}
      />
      <Select
        label="Next purchase"
        options={['success', 'cancelled', 'pending', 'refused', 'unreachable', 'unresponsive']}
        value={phone.purchaseOutcome}
        onChange={(purchaseOutcome) => configurePhone({ purchaseOutcome })}
      />
      <button onClick={() => getPhoneWindow().preview.fakes.billing.approvePendingPurchase()}>
        Approve the pending purchase
      </button>
    </Section>
  );
}

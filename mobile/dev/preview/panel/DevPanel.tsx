import { AccountSection } from './AccountSection';
import { ActivitySection } from './ActivitySection';
import { CallSection } from './CallSection';
import { DeviceSection, StoreSection } from './DeviceSections';
import { useDevState } from './devServer';
import { NotificationSection } from './NotificationSection';
import { usePhoneState, useSignedInEmail } from './phoneFrame';

export function DevPanel() {
  const { data: devState, isError } = useDevState();
  const phone = usePhoneState();
  const email = useSignedInEmail(phone?.accessToken ?? null);
  const pushes = devState?.pushes.filter((push) => push.token === phone?.pushToken) ?? [];

  return (
    <aside className="panel">
      <header>
        <h1>Rispondo dev panel</h1>
        {isError ? (
          <p className="error">The dev server is unreachable. Start it with npm run dev.</p>
        ) : (
          <p>{email ? `Signed in as ${email}` : 'Signed out'}</p>
        )}
      </header>
      <div className="column">
        {devState && <AccountSection accounts={devState.accounts} signedInEmail={email} />}
        {devState && <CallSection devState={devState} signedInEmail={email} />}
        <NotificationSection pushes={pushes} />
      </div>
      {phone && (
        <div className="column">
          <DeviceSection phone={phone} />
          <StoreSection phone={phone} />
          <ActivitySection phone={phone} lastEmail={devState?.emails[0]} />
        </div>
      )}
    </aside>
  );
}

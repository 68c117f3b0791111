import { useMutation } from '@tanstack/react-query';

import { createSession, type TestAccount } from './devServer';
import { Section } from './fields';
import { reinstallApp } from './phoneFrame';

interface AccountSectionProps {
  accounts: TestAccount[];
  signedInEmail: string | undefined;
}

export function AccountSection({ accounts, signedInEmail }: AccountSectionProps) {
  const signIn = useMutation({ mutationFn: createSession, onSuccess: reinstallApp });

  return (
    <Section title="Test logins" error={signIn.error}>
      <div className="buttons">
        {accounts.map((account) => (
          <button
            key={account.email}
            aria-pressed={account.email === signedInEmail}
            onClick={() => signIn.mutate(account)}
          >
            {account.email}
            <small>{account.password}</small>
          </button>
        ))}
      </div>
    </Section>
  );
}

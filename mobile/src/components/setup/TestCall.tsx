import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialler } from '../../hooks/useDialler';
import { useForwardingCheck } from '../../hooks/useForwardingCheck';
import { clearDialledCodes } from '../../store/setup';
import { OfflineBanner } from '../OfflineBanner';
import { Button, Screen } from '../ui';
import { TestCallCountdown } from './TestCallCountdown';
import { TestCallFailure } from './TestCallFailure';
import { TestCallInstructions } from './TestCallInstructions';
import { TestCallSuccess } from './TestCallSuccess';

interface TestCallProps {
  header: ReactNode;
  phoneNumber: string;
  isAlreadyPassed?: boolean;
  onReviewCodes: () => void;
  /** Called after a passed test and when the user postpones it. */
  onExit: () => void;
}

/** The user calls their own number, which is then busy and forwards the call. */
export function TestCall({
  header,
  phoneNumber,
  isAlreadyPassed,
  onReviewCodes,
  onExit,
}: TestCallProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'test' });
  const { dial } = useDialler();
  const { state, deadlineMs, isStarting, startCheck } = useForwardingCheck();

  function reviewCodes() {
    clearDialledCodes();
    onReviewCodes();
  }

  if (isAlreadyPassed || state === 'passed') {
    return <TestCallSuccess header={header} onExit={onExit} />;
  }

  const footer = (
    <>
      <Button
        icon="phone"
        variant={state === 'pending' ? 'tinted' : 'primary'}
        label={t(`${state}.action`)}
        loading={isStarting}
        onPress={() => startCheck(() => dial(phoneNumber))}
      />
      <Button variant="plain" label={t('postpone')} onPress={onExit} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner />
      {state === 'idle' && <TestCallInstructions />}
      {state === 'pending' && (
        <TestCallCountdown deadlineMs={deadlineMs} phoneNumber={phoneNumber} />
      )}
      {state === 'failed' && <TestCallFailure onReviewCodes={reviewCodes} />}
    </Screen>
  );
}

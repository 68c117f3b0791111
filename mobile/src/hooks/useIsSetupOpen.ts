import { useEffect } from 'react';

import { openWizard, useSetupStore } from '../store/setup';
import { getPurchasePurpose } from '../utils/subscription';
import { useMe } from './me';

/**
 * The wizard opens for an account without a complete line and stays open until `closeWizard`.
 * A former subscriber has messages to read, so their wizard waits for the renewal.
 */
export function useIsSetupOpen(): boolean {
  const { phone_e164, service_number, subscription } = useMe();
  const isLineIncomplete = phone_e164 === null || service_number === null;
  const isInProgress = useSetupStore((state) => state.isInProgress);

  useEffect(() => {
    if (isLineIncomplete) {
      openWizard();
    }
  }, [isLineIncomplete]);

  return (isLineIncomplete || isInProgress) && getPurchasePurpose(subscription) !== 'renew';
}

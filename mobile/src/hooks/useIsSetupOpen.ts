import { useEffect } from 'react';

import { openWizard, useSetupStore } from '../store/setup';
import { useMe } from './me';

/** The wizard opens for an account without a complete line and stays open until `closeWizard`. */
export function useIsSetupOpen(): boolean {
  const { phone_e164, service_number } = useMe();
  const isLineIncomplete = phone_e164 === null || service_number === null;
  const isInProgress = useSetupStore((state) => state.isInProgress);

  useEffect(() => {
    if (isLineIncomplete) {
      openWizard();
    }
  }, [isLineIncomplete]);

  return isLineIncomplete || isInProgress;
}

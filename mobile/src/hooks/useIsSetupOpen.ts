import { useEffect } from 'react';

import { startSetup, useSetupStore } from '../store/setup';
import { useMe } from './me';

/** The wizard opens for an account without a service number and stays open until `endSetup`. */
export function useIsSetupOpen(): boolean {
  const needsServiceNumber = useMe().service_number === null;
  const isInProgress = useSetupStore((state) => state.isInProgress);

  useEffect(() => {
    if (needsServiceNumber) {
      startSetup();
    }
  }, [needsServiceNumber]);

  return needsServiceNumber || isInProgress;
}

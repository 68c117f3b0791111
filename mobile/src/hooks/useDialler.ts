import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui';
import { useServices } from '../services/context';

interface Dialler {
  /** Resolves to whether the dialler opened, which does not mean that the user dialled. */
  dial(numberOrCode: string): Promise<boolean>;
}

function buildTelUrl(numberOrCode: string): string {
  return `tel:${numberOrCode.replace(/\s/g, '').replace(/#/g, '%23')}`;
}

/** Pass `showErrorToast: false` when the caller explains a refusal itself. */
export function useDialler({ showErrorToast = true } = {}): Dialler {
  const { t } = useTranslation();
  const { links } = useServices();

  async function dial(numberOrCode: string) {
    try {
      await links.openUrl(buildTelUrl(numberOrCode));
      return true;
    } catch {
      if (showErrorToast) {
        showToast(t('diallerRefused'), 'error');
      }
      return false;
    }
  }

  return { dial };
}

import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui';
import { useServices } from '../services/context';

/** Returns a function that opens a web page and shows a toast when the system refuses it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => links.openUrl(url).catch(() => showToast(t('linkRefused'), 'error'));
}

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => Promise<void> {
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  return (page) => openUrl(`${apiUrl}/legal/${page}`);
}

import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

export function GreetingPriorityNotice() {
  const { t } = useTranslation('greetings');
  return <Banner icon="information-outline" tone="info" message={t('groupPrecedence')} />;
}

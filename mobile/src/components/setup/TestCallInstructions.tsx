import { useTranslation } from 'react-i18next';

import { InfoRow } from '../InfoRow';
import { ScreenIntro } from '../ScreenIntro';
import { RowGroup } from '../ui';
import { ForwardingDiagram } from './ForwardingDiagram';

export function TestCallInstructions() {
  const { t } = useTranslation('setup', { keyPrefix: 'test.idle' });

  return (
    <>
      <ScreenIntro title={t('title')} description={t('description')} />
      <ForwardingDiagram />
      <RowGroup>
        <InfoRow icon="phone-outgoing-outline" {...t('call', { returnObjects: true })} />
        <InfoRow icon="ear-hearing" tone="info" {...t('listen', { returnObjects: true })} />
        <InfoRow icon="check" tone="success" {...t('return', { returnObjects: true })} />
      </RowGroup>
    </>
  );
}

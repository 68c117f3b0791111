import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '../settings/NotificationPermissionBanner';
import { SuccessState } from '../SuccessState';
import { Button, Screen } from '../ui';
import { ForwardingDiagram } from './ForwardingDiagram';

interface TestCallSuccessProps {
  header: ReactNode;
  onExit: () => void;
}

export function TestCallSuccess({ header, onExit }: TestCallSuccessProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'test.passed' });

  return (
    <Screen header={header} footer={<Button label={t('action')} onPress={onExit} />}>
      <SuccessState title={t('title')} description={t('description')}>
        <ForwardingDiagram />
        <NotificationPermissionBanner />
      </SuccessState>
    </Screen>
  );
}

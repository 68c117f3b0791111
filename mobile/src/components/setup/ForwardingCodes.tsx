import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useNoAnswerDelaySeconds } from '../../hooks/line';
import { useServices } from '../../services/context';
import { markConditionDialled, selectNextCondition, useSetupStore } from '../../store/setup';
import {
  buildForwardingCode,
  FORWARDING_CONDITIONS,
  type ForwardingCondition,
} from '../../utils/forwardingCodes';
import { ScreenIntro } from '../ScreenIntro';
import { Button, Screen } from '../ui';
import { CopyableCode } from './CopyableCode';
import { DialCodeActions } from './DialCodeActions';
import { ForwardingConditionCard } from './ForwardingConditionCard';
import { NoAnswerDelayField } from './NoAnswerDelayField';
import { ServiceNumberCard } from './ServiceNumberCard';

interface ForwardingCodesProps {
  header: ReactNode;
  serviceNumber: string;
  onContinue: () => void;
}

export function ForwardingCodes({ header, serviceNumber, onContinue }: ForwardingCodesProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'codes' });
  const { haptics } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const delaySeconds = useNoAnswerDelaySeconds();
  const dialledConditions = useSetupStore((state) => state.dialledConditions);
  const nextCondition = useSetupStore(selectNextCondition);
  const [selectedCondition, setSelectedCondition] = useState<ForwardingCondition | null>(null);
  const expandedCondition = selectedCondition ?? nextCondition;

  // On a small screen, the cards after the first are below the visible area.
  useEffect(() => {
    if (expandedCondition !== FORWARDING_CONDITIONS[0]) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [expandedCondition]);

  function confirmCondition(condition: ForwardingCondition) {
    haptics.trigger('success');
    markConditionDialled(condition);
    setSelectedCondition(null);
  }

  const footer = expandedCondition ? (
    <DialCodeActions
      code={buildForwardingCode(expandedCondition, serviceNumber, delaySeconds)}
      onConfirm={() => confirmCondition(expandedCondition)}
    />
  ) : (
    <Button label={t('continue')} onPress={onContinue} />
  );

  return (
    <Screen header={header} footer={footer} scrollViewRef={scrollViewRef}>
      <ScreenIntro title={t('title')} description={t('description')} />
      <ServiceNumberCard serviceNumber={serviceNumber} />
      {FORWARDING_CONDITIONS.map((condition) => (
        <ForwardingConditionCard
          key={condition}
          condition={condition}
          isDialled={dialledConditions.includes(condition)}
          isExpanded={condition === expandedCondition}
          onPress={() => setSelectedCondition(condition === selectedCondition ? null : condition)}
        >
          <CopyableCode code={buildForwardingCode(condition, serviceNumber, delaySeconds)} />
          {condition === 'noAnswer' && <NoAnswerDelayField delaySeconds={delaySeconds} />}
        </ForwardingConditionCard>
      ))}
    </Screen>
  );
}

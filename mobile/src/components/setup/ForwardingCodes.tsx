import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useForwardingCodes, type ForwardingCode } from '../../hooks/line';
import { useServices } from '../../services/context';
import { markCodeDialled } from '../../store/setup';
import { FORWARDING_CONDITIONS, type ForwardingCondition } from '../../utils/forwardingCodes';
import { ScreenIntro } from '../ScreenIntro';
import { Button, Screen, useIsShortScreen } from '../ui';
import { CopyableCode } from './CopyableCode';
import { DialCodeActions } from './DialCodeActions';
import { ForwardingConditionCard } from './ForwardingConditionCard';
import { NoAnswerDelayField } from './NoAnswerDelayField';
import { ServiceNumberCard } from './ServiceNumberCard';

interface ForwardingCodesProps {
  header: ReactNode;
  banner?: ReactNode;
  serviceNumber: string;
  onContinue: () => void;
}

export function ForwardingCodes({
  header,
  banner,
  serviceNumber,
  onContinue,
}: ForwardingCodesProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'codes' });
  const { haptics } = useServices();
  const isShortScreen = useIsShortScreen();
  const scrollViewRef = useRef<ScrollView>(null);
  const codes = useForwardingCodes();
  const [selectedCondition, setSelectedCondition] = useState<ForwardingCondition | null>(null);
  const expandedCode =
    codes.find(({ condition }) => condition === selectedCondition) ??
    codes.find(({ isDialled }) => !isDialled);
  const expandedCondition = expandedCode?.condition;

  // On a short screen, the cards after the first are below the visible area.
  useEffect(() => {
    if (expandedCondition === undefined) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else if (isShortScreen && expandedCondition !== FORWARDING_CONDITIONS[0]) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [expandedCondition, isShortScreen]);

  function confirmCode({ condition, code }: ForwardingCode) {
    haptics.trigger('success');
    markCodeDialled(condition, code);
    setSelectedCondition(null);
  }

  const footer = expandedCode ? (
    <DialCodeActions code={expandedCode.code} onConfirm={() => confirmCode(expandedCode)} />
  ) : (
    <Button label={t('continue')} onPress={onContinue} />
  );

  return (
    <Screen header={header} footer={footer} scrollViewRef={scrollViewRef}>
      {banner}
      <ScreenIntro title={t('title')} description={t('description')} />
      <ServiceNumberCard serviceNumber={serviceNumber} />
      {codes.map(({ condition, code, isDialled }) => (
        <ForwardingConditionCard
          key={condition}
          condition={condition}
          isDialled={isDialled}
          isExpanded={condition === expandedCondition}
          onPress={() => setSelectedCondition(condition === selectedCondition ? null : condition)}
        >
          <CopyableCode code={code} />
          {condition === 'noAnswer' && <NoAnswerDelayField />}
        </ForwardingConditionCard>
      ))}
    </Screen>
  );
}

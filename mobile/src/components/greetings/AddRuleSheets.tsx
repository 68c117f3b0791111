import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../ui';
import { CallerChoiceSheet } from './CallerChoiceSheet';
import type { RuleKind } from './greetingSections';
import { GroupChoiceSheet } from './GroupChoiceSheet';
import { KIND_TILES } from './useTargetPresentation';

const RULE_KINDS: RuleKind[] = ['group', 'caller'];

/** The user chooses the kind of rule, and then its group or its caller. */
export type AddRuleStep = 'kind' | RuleKind;

interface AddRuleSheetsProps {
  /** Null closes every sheet. */
  step: AddRuleStep | null;
  onStepChange: (step: AddRuleStep | null) => void;
}

export function AddRuleSheets({ step, onStepChange }: AddRuleSheetsProps) {
  const { t } = useTranslation('greetings', { keyPrefix: 'add' });
  const closeSheet = () => onStepChange(null);

  return (
    <>
      <ActionSheet
        visible={step === 'kind'}
        title={t('title')}
        description={t('description')}
        actions={RULE_KINDS.map((kind) => ({
          ...KIND_TILES[kind],
          label: t(`${kind}.label`),
          description: t(`${kind}.description`),
          onPress: () => onStepChange(kind),
        }))}
        onClose={closeSheet}
      />
      <GroupChoiceSheet visible={step === 'group'} onClose={closeSheet} />
      <CallerChoiceSheet visible={step === 'caller'} onClose={closeSheet} />
    </>
  );
}

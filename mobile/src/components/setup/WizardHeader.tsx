import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, StepIndicator, useAndroidBack } from '../ui';
import { AccountMenu } from './AccountMenu';

const WIZARD_STEPS = ['SetupLine', 'SetupPlan', 'SetupCodes', 'SetupTest'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

export function WizardHeader({ step }: { step: WizardStep }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const previousStep = WIZARD_STEPS[stepIndex - 1];
  // Unlike `goBack`, `popTo` also works in a resumed wizard, whose stack lacks the earlier steps.
  const openPreviousStep =
    previousStep && (() => navigation.dispatch(StackActions.popTo(previousStep)));

  useAndroidBack(isFocused && previousStep !== undefined, () => openPreviousStep?.());

  return (
    <ScreenHeader onBack={openPreviousStep} actions={<AccountMenu />}>
      <StepIndicator
        currentStep={stepIndex + 1}
        stepCount={WIZARD_STEPS.length}
        label={t(`steps.${step}`)}
      />
    </ScreenHeader>
  );
}

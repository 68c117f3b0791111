export type SetupParamList = {
  SetupWizard: undefined;
  Paywall: undefined;
  EditLine: undefined;
  ForwardingCodes: undefined;
  ForwardingTest: undefined;
};

/** Replaces the tabs while the wizard is open. The first screen is the initial route. */
export const wizardScreens = <></>;

/** The wizard's steps as an active line reaches them from the tabs. */
export const setupScreens = <></>;

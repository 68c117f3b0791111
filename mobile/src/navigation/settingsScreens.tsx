export type SettingsParamList = {
  Password: undefined;
  DeactivateForwarding: undefined;
  Roaming: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = <></>;

import type { Me } from '../api/me';
import { useMe, useRights, useUpdatePreferences } from '../hooks/me';
import type { Tone } from '../theme';
import { IconTile, SwitchRow, type IconName } from './ui';

interface PreferenceSwitchProps {
  preference: keyof Me['preferences'];
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
}

/** Shows the new value while it is being saved, and reverts if the request fails. */
export function PreferenceSwitch({ preference, icon, tone, ...texts }: PreferenceSwitchProps) {
  const savedValue = useMe().preferences[preference];
  const { isActive } = useRights();
  const update = useUpdatePreferences();
  const pendingValue = update.isPending ? update.variables[preference] : undefined;

  return (
    <SwitchRow
      {...texts}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      value={pendingValue ?? savedValue}
      disabled={!isActive}
      onValueChange={(value) => update.mutate({ [preference]: value })}
    />
  );
}

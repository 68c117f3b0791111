import type { Tone } from '../../theme';
import { Icon, IconTile, ListItem, type IconName } from '../ui';

interface SettingsRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  /** The row opens a page outside the app. */
  isExternal?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SettingsRow({ icon, tone, isExternal = false, ...itemProps }: SettingsRowProps) {
  return (
    <ListItem
      {...itemProps}
      role={isExternal ? 'link' : 'button'}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      chevron={!isExternal}
      trailing={isExternal && <Icon name="open-in-new" size={18} color="textSecondary" />}
    />
  );
}

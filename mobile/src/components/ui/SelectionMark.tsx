import { Icon, type IconName } from './Icon';

const MARK_ICONS = {
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const satisfies Record<string, Record<string, IconName>>;

interface SelectionMarkProps {
  checked: boolean;
  kind?: keyof typeof MARK_ICONS;
}

/** Decorative: the enclosing control carries the role and the checked state. */
export function SelectionMark({ checked, kind = 'radio' }: SelectionMarkProps) {
  return checked ? (
    <Icon name={MARK_ICONS[kind].checked} size={24} color="primary" />
  ) : (
    <Icon name={MARK_ICONS[kind].unchecked} size={24} color="textSecondary" />
  );
}

import { ListItem, type ListItemProps } from './ListItem';
import { SelectionMark } from './SelectionMark';

interface SelectionRowProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'leading' | 'badge' | 'disabled'
> {
  kind: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

export function SelectionRow({ kind, checked, ...itemProps }: SelectionRowProps) {
  return (
    <ListItem
      {...itemProps}
      role={kind}
      aria-checked={checked}
      trailing={<SelectionMark kind={kind} checked={checked} />}
    />
  );
}

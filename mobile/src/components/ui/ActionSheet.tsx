import type { Tone } from '../../theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListItem } from './ListItem';
import { RowGroup } from './RowGroup';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  /** Called after the sheet's `onClose`. */
  onPress: () => void;
}

export interface ActionSheetProps extends Omit<BottomSheetProps, 'footer' | 'children'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, description, icon, tone, onPress }) => (
          <ListItem
            key={label}
            title={label}
            titleColor={tone === 'danger' ? 'danger' : 'text'}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

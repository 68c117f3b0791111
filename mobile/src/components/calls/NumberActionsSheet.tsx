import { useNumberActions } from '../caller/useNumberActions';
import { ActionSheet, type ActionSheetProps } from '../ui';

interface NumberActionsSheetProps extends ActionSheetProps {
  /** In E.164. */
  number: string;
}

/** Offers `actions`, then the group and block actions of `number`. */
export function NumberActionsSheet({ number, actions, ...sheetProps }: NumberActionsSheetProps) {
  const { blockAction, groupAction, sheets } = useNumberActions(number);

  return (
    <>
      <ActionSheet {...sheetProps} actions={[...actions, groupAction, blockAction]} />
      {sheets}
    </>
  );
}

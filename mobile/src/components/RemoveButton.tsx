import { useRights } from '../hooks/me';
import { IconButton } from './ui';

interface RemoveButtonProps {
  label: string;
  onPress: () => void;
}

/** The `action` of a row that can be removed. An expired account is read-only and has none. */
export function RemoveButton(buttonProps: RemoveButtonProps) {
  const { isActive } = useRights();

  if (!isActive) {
    return null;
  }
  return (
    <IconButton
      icon="minus-circle-outline"
      variant="plain"
      color="textSecondary"
      {...buttonProps}
    />
  );
}

import { StyleSheet, View } from 'react-native';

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
    <View style={styles.container}>
      <IconButton
        icon="minus-circle-outline"
        variant="plain"
        color="textSecondary"
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's inset, which aligns the icon with the dividers.
  container: { marginRight: -10 },
});

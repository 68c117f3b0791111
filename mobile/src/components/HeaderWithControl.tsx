import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { ScreenHeader } from './ui';

interface HeaderWithControlProps {
  title: string;
  actions?: ReactNode;
  /** A search field or a segmented control. */
  children: ReactNode;
}

/** The header of a pushed screen, with a control that stays in view while the list scrolls. */
export function HeaderWithControl({ children, ...headerProps }: HeaderWithControlProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      <ScreenHeader {...headerProps} onBack={navigation.goBack} />
      <View style={styles.control}>{children}</View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  control: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));

import type { StyleProp, TextStyle } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionTitle({ title, style }: SectionTitleProps) {
  const styles = useStyles();

  return (
    <Text role="heading" variant="overline" color="primary" style={[styles.title, style]}>
      {title}
    </Text>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The margins offset the gap of `Screen`, so the title sits closer to the section below it.
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
}));

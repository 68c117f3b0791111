import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/context';
import { createThemedStyles } from '../theme';
import { EmptyState } from './ui';

interface SuccessStateProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SuccessState({ title, description, children }: SuccessStateProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  return (
    <EmptyState icon="check-bold" tone="success" title={title} description={description}>
      <View style={styles.details}>{children}</View>
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The negative margin cancels the padding of `EmptyState`, so cards align with the gutters.
  details: {
    alignSelf: 'stretch',
    gap: spacing.md,
    marginTop: spacing.lg,
    marginHorizontal: -spacing.sm,
  },
}));

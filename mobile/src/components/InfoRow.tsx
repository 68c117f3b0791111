import { View } from 'react-native';

import { createThemedStyles, type Tone } from '../theme';
import { IconTile, Text, type IconName } from './ui';

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
}

/** A `RowGroup` row for an explanation that is too long for a `ListItem` subtitle. */
export function InfoRow({ icon, tone, title, description }: InfoRowProps) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.rowInset,
  },
  texts: { flex: 1 },
}));

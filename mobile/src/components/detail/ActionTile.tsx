import { createThemedStyles, type Tone } from '../../theme';
import { COMPACT_MAX_FONT_SCALE, IconTile, Text, Touchable, type IconName } from '../ui';

interface ActionTileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, tone, label, onPress }: ActionTileProps) {
  const styles = useStyles();

  return (
    <Touchable role="button" onPress={onPress} style={styles.action}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  action: { flexShrink: 1, minWidth: 72, alignItems: 'center', gap: spacing.xs },
}));

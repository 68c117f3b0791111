import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../services/context';
import { createThemedStyles } from '../../theme';
import { COMPACT_MAX_FONT_SCALE, IconButton, showToast, Text, useIsShortScreen } from '../ui';

export function CopyableCode({ code }: { code: string }) {
  const { t } = useTranslation('setup');
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  const { clipboard } = useServices();

  function copyCode() {
    clipboard.copyText(code);
    showToast(t('dialler.copied'), 'success');
  }

  return (
    <View style={styles.container}>
      <Text
        selectable
        variant="code"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.code, isCompact && styles.compactCode]}
      >
        {code}
      </Text>
      <IconButton
        variant="plain"
        icon="content-copy"
        label={t('dialler.copy')}
        onPress={copyCode}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  code: { flex: 1 },
  // The longest code then fits on one line of a 320 pt screen.
  compactCode: { fontSize: 14 },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

interface ScreenHeaderProps {
  /** Large and left-aligned on its own; centred beside `onBack` or `onClose`. */
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
  /** Content in the title's position, such as a step indicator or a search field. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, onClose, actions, children }: ScreenHeaderProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isTitleCentered = Boolean(title && (onBack || onClose));

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
      <View style={styles.content}>
        {title ? (
          <Text
            role="heading"
            variant={isTitleCentered ? 'subheading' : 'title'}
            align={isTitleCentered ? 'center' : 'left'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      {(isTitleCentered || Boolean(actions)) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  content: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: MIN_TOUCH_TARGET,
  },
}));

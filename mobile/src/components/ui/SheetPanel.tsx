import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';
import type { SheetContent } from './sheetStore';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';
import { useAnnouncement } from './useAnnouncement';
import { useDragToDismiss } from './useDragToDismiss';

const ENTERING_ANIMATION = SlideInDown.duration(320).easing(Easing.bezier(0.1, 0.9, 0.2, 1));
const EXITING_ANIMATION = SlideOutDown.duration(260);

interface SheetPanelProps extends SheetContent {
  /** `false` while a newer sheet is open: this one is hidden and keeps its state. */
  isActive: boolean;
}

export function SheetPanel({
  title,
  description,
  onClose,
  footer,
  children,
  isActive,
}: SheetPanelProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useDragToDismiss(onClose);
  useAndroidBack(isActive, onClose);

  useAnnouncement(title);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal={isActive}
      onAccessibilityEscape={onClose}
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top }, !isActive && styles.hidden]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={styles.dismissArea}
      />
      <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('close')}
                variant="plain"
                color="textSecondary"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {description ? <Text color="textSecondary">{description}</Text> : null}
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing, typography }) => ({
  hidden: { display: 'none' },
  dismissArea: { flexGrow: 1, minHeight: spacing.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.surfaceOutline}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  // The padding centres the first line on the close button.
  title: { flex: 1, paddingVertical: (MIN_TOUCH_TARGET - typography.heading.lineHeight) / 2 },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    boxShadow: shadows.footerFade,
  },
}));

import type { ReactNode, Ref } from 'react';
import { ScrollView, StatusBar, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../theme';
import { useRefreshControl } from './useRefreshControl';
import { useScreenPadding } from './useScreenPadding';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** `false` when the child is a list, which then applies `useScreenPadding` itself. */
  scrollable?: boolean;
  /** The content starts with a gradient that extends under a light status bar. */
  underStatusBar?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scrollable = true,
  underStatusBar = false,
  onRefresh,
  contentStyle,
  scrollViewRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const screenPadding = useScreenPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const hasDarkTop = underStatusBar || colorScheme === 'dark';

  return (
    <View style={[styles.screen, !underStatusBar && { paddingTop: insets.top }]}>
      <StatusBar barStyle={hasDarkTop ? 'light-content' : 'dark-content'} />
      {header ? <View style={styles.header}>{header}</View> : null}
      {scrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            screenPadding,
            Boolean(footer) && styles.contentAboveFooter,
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={[screenPadding, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { zIndex: 1, boxShadow: shadows.headerFade },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.lg },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.xs, boxShadow: shadows.footerFade },
}));

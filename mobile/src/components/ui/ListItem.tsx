import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ControlProps = Pick<
  TouchableProps,
  'role' | 'onPress' | 'onLongPress' | 'disabled' | 'aria-label' | 'aria-checked'
>;

export interface ListItemProps extends Partial<ControlProps> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Unlimited by default. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Follows the title, and wraps below it when the row is narrow. */
  badge?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A second control, rendered outside the row's touch target so that screen readers reach it. */
  action?: ReactNode;
  chevron?: boolean;
}

export function ListItem({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  leading,
  badge,
  trailing,
  action,
  chevron = false,
  role = 'button',
  onPress,
  ...touchableProps
}: ListItemProps) {
  const styles = useStyles();

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="semibold" color={titleColor} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable role={role} onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.rowInset,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 2,
    columnGap: 6,
  },
  title: { flexShrink: 1 },
}));

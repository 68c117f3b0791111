import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { IconTile, Text, useIsShortScreen, type IconName } from '../ui';

/** On a shorter screen the icon would push the form under the keyboard. */
const MIN_SCREEN_HEIGHT_FOR_ICON = 800;

interface SignInHeadingProps {
  icon: IconName;
  title: string;
  /** The description under the title. */
  children: ReactNode;
}

export function SignInHeading({ icon, title, children }: SignInHeadingProps) {
  const styles = useStyles();
  const showsIcon = !useIsShortScreen(MIN_SCREEN_HEIGHT_FOR_ICON);

  return (
    <View style={styles.heading}>
      {showsIcon && <IconTile icon={icon} size={56} />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
}));

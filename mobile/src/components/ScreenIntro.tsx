import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Text, useIsShortScreen } from './ui';

interface ScreenIntroProps {
  title: string;
  description?: string;
}

/** The title of a screen whose header holds something else, such as a step indicator. */
export function ScreenIntro({ title, description }: ScreenIntroProps) {
  const styles = useStyles();
  const isCompact = useIsShortScreen();

  return (
    <View style={styles.intro}>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
        {title}
      </Text>
      {description ? (
        <Text variant={isCompact ? 'bodySmall' : 'body'} color="textSecondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  intro: { gap: spacing.xs },
}));

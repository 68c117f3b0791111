import { View } from 'react-native';

import type { Caller } from '../../hooks/useCaller';
import { createThemedStyles } from '../../theme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Text, useIsShortScreen } from '../ui';
import { CallerAvatar } from './CallerAvatar';
import { CallerBadges } from './CallerBadges';

interface CallerHeadingProps {
  caller: Caller;
  /** Follows the number on the line below the name. */
  detail?: string;
}

/** The centred avatar, name, number and badges at the top of a caller's screen. */
export function CallerHeading({ caller, detail }: CallerHeadingProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const number = caller.name && caller.number && formatPhoneNumber(caller.number);
  const subtitle = [number, detail].filter(Boolean).join(' · ');

  return (
    <View style={styles.heading}>
      {!isShortScreen && <CallerAvatar caller={caller} size={72} />}
      <Text role="heading" variant="heading" align="center" style={!isShortScreen && styles.name}>
        {caller.displayName}
      </Text>
      {subtitle !== '' && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {subtitle}
        </Text>
      )}
      {(caller.isRevealed || caller.isForeign) && (
        <View style={styles.badges}>
          <CallerBadges caller={caller} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { alignItems: 'center' },
  name: { marginTop: spacing.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../../hooks/me';
import { createThemedStyles } from '../../theme';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import {
  COMPACT_MAX_FONT_SCALE,
  GradientCard,
  GradientTile,
  Icon,
  Text,
  type IconName,
} from '../ui';

const TILE_SIZE = 52;
const ENDPOINT_TEXT_PROPS = {
  color: 'onGradient',
  align: 'center',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface EndpointProps {
  icon: IconName;
  label: string;
  number: string | null;
}

function Endpoint({ icon, label, number }: EndpointProps) {
  const styles = useStyles();

  return (
    <View accessible style={styles.endpoint}>
      <View style={styles.tile}>
        <GradientTile icon={icon} size={TILE_SIZE} />
      </View>
      <Text variant="caption" {...ENDPOINT_TEXT_PROPS}>
        {label}
      </Text>
      {number !== null && (
        <Text variant="bodySmall" weight="bold" {...ENDPOINT_TEXT_PROPS}>
          {formatPhoneNumber(number)}
        </Text>
      )}
    </View>
  );
}

/** The path of a forwarded call, from the mobile number to the service number. */
export function ForwardingDiagram() {
  const { t } = useTranslation('setup', { keyPrefix: 'diagram' });
  const styles = useStyles();
  const { phone_e164, service_number } = useMe();

  return (
    <GradientCard style={styles.card}>
      <Endpoint icon="cellphone" label={t('mobileNumber')} number={phone_e164} />
      <View style={styles.arrow}>
        <Icon name="chevron-triple-right" size={28} color="onGradient" />
      </View>
      <Endpoint icon="voicemail" label={t('serviceNumber')} number={service_number} />
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', paddingHorizontal: spacing.md },
  endpoint: { flex: 1, alignItems: 'center' },
  tile: { marginBottom: spacing.sm },
  arrow: { height: TILE_SIZE, justifyContent: 'center' },
}));

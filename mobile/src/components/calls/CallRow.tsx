import { useNavigation } from '@react-navigation/native';

import type { Call } from '../../api/calls';
import { useCaller } from '../../hooks/useCaller';
import { formatTime } from '../../utils/date';
import { CallerBadges } from '../caller/CallerBadges';
import { IconTile, ListItem, Text, useIsNarrowScreen } from '../ui';
import { describeOutcome, OUTCOME_ICONS } from './callPresentation';

interface CallRowProps {
  call: Call;
  onShowActions: () => void;
}

export function CallRow({ call, onShowActions }: CallRowProps) {
  const navigation = useNavigation();
  const caller = useCaller(call);
  const isNarrowScreen = useIsNarrowScreen();

  function handlePress() {
    if (call.message) {
      navigation.navigate('MessageDetail', { messageId: call.message.id });
    } else {
      onShowActions();
    }
  }

  return (
    <ListItem
      leading={<IconTile {...OUTCOME_ICONS[call.outcome]} />}
      title={caller.displayName}
      badge={<CallerBadges caller={caller} compact />}
      subtitle={describeOutcome(call, isNarrowScreen)}
      trailing={
        <Text variant="caption" color="textSecondary">
          {formatTime(call.started_at)}
        </Text>
      }
      onPress={handlePress}
      onLongPress={onShowActions}
    />
  );
}

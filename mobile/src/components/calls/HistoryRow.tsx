import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Call } from '../../api/calls';
import { formatDuration, formatTime } from '../../utils/date';
import { Badge, IconTile, ListItem } from '../ui';
import { describeOutcome, OUTCOME_ICONS } from './callPresentation';

/** A call of a known caller: its time, then its transcript or outcome. */
export function HistoryRow({ call }: { call: Call }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { message } = call;
  const rowProps = {
    leading: <IconTile {...OUTCOME_ICONS[call.outcome]} />,
    title: formatTime(call.started_at),
  };

  if (!message) {
    return <ListItem {...rowProps} subtitle={describeOutcome(call)} />;
  }
  return (
    <ListItem
      {...rowProps}
      badge={
        <>
          <Badge icon="play" label={formatDuration(message.duration_s)} />
          {!message.read && <Badge label={t('row.unread')} />}
        </>
      }
      subtitle={message.transcript ?? describeOutcome(call)}
      subtitleLineCount={2}
      chevron
      onPress={() => navigation.navigate('MessageDetail', { messageId: message.id }, { pop: true })}
    />
  );
}

import type { Call, CallOutcome } from '../../api/calls';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatDuration } from '../../utils/date';
import { formatPrefix } from '../../utils/phonePrefix';
import type { IconName } from '../ui';

export const OUTCOME_ICONS: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  message: { icon: 'voicemail', tone: 'primary' },
  alert_only: { icon: 'bell-ring-outline', tone: 'info' },
  blocked: { icon: 'cancel', tone: 'danger' },
  hung_up: { icon: 'phone-hangup-outline', tone: 'neutral' },
};

/** Describes the outcome, with the message's duration or the block rule that matched. */
export function describeOutcome(call: Call, compact = false): string {
  const t = i18n.getFixedT(null, 'calls');
  if (call.block_rule) {
    return t(`blockRules.${call.block_rule}`, {
      attempt: call.block_attempt,
      prefix: call.block_prefix && formatPrefix(call.block_prefix),
    });
  }
  if (call.outcome !== 'message') {
    return t(`outcomes.${call.outcome}`);
  }
  return call.message
    ? t(compact ? 'outcomes.messageShort' : 'outcomes.message', {
        duration: formatDuration(call.message.duration_s),
      })
    : t('outcomes.deletedMessage');
}

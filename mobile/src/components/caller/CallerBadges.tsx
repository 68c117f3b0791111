import type { ComponentProps } from 'react';

import type { Caller } from '../../hooks/useCaller';
import { i18n } from '../../i18n';
import { Badge } from '../ui';

interface CallerBadgesProps {
  caller: Caller;
  /** Uses one-word labels. */
  compact?: boolean;
}

export function getCallerBadges({ isRevealed, isForeign, country }: Caller, compact = false) {
  const t = i18n.getFixedT(null, 'calls', 'caller');
  const badges: ComponentProps<typeof Badge>[] = [];
  if (isRevealed) {
    badges.push({
      tone: 'warning',
      icon: 'eye-outline',
      label: t(compact ? 'revealedShort' : 'revealed'),
    });
  }
  if (isForeign) {
    badges.push({
      tone: 'info',
      icon: 'earth',
      label: compact || !country ? t('foreign') : t('foreignCountry', { country }),
    });
  }
  return badges;
}

/** Renders the "revealed" and "abroad" badges that apply, without a container. */
export function CallerBadges({ caller, compact }: CallerBadgesProps) {
  return getCallerBadges(caller, compact).map((badge) => <Badge key={badge.icon} {...badge} />);
}

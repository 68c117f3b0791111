import type { Caller } from '../../hooks/useCaller';
import { Avatar, IconTile } from '../ui';

interface CallerAvatarProps {
  caller: Caller;
  size?: number;
}

export function CallerAvatar({ caller, size }: CallerAvatarProps) {
  if (caller.number === null) {
    return <IconTile icon="incognito" tone="warning" size={size} />;
  }
  if (caller.isRevealed && caller.name === null) {
    return <IconTile icon="incognito-off" tone="warning" size={size} />;
  }
  return <Avatar name={caller.name} tone={caller.isForeign ? 'info' : undefined} size={size} />;
}

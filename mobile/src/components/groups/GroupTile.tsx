import type { Group } from '../../api/groups';
import { getNameTone, IconTile } from '../ui';

export function GroupTile({ group, size }: { group: Group; size?: number }) {
  return <IconTile icon="account-multiple-outline" tone={getNameTone(group.name)} size={size} />;
}

import { tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { DEFAULT_TILE_SIZE, Tile } from './Tile';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = DEFAULT_TILE_SIZE }: IconTileProps) {
  return (
    <Tile color={tones[tone].background} size={size}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </Tile>
  );
}

import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

/** The counterpart of `IconTile` on a `GradientCard`. */
export function GradientTile({ icon, size }: { icon: IconName; size: number }) {
  return (
    <Tile color="gradientTint" size={size}>
      <Icon name={icon} size={Math.round(size * 0.56)} color="onGradient" />
    </Tile>
  );
}

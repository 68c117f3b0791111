import { tones, type Tone } from '../../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { DEFAULT_TILE_SIZE, Tile } from './Tile';

const AVATAR_TONES: Tone[] = ['success', 'primary', 'info'];

interface AvatarProps {
  /** A person icon replaces the initials when no word of `name` starts with a letter. */
  name?: string | null;
  tone?: Tone;
  size?: number;
}

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(/^\p{L}/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Returns the same tone for `name` on every screen. */
export function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ name, tone, size = DEFAULT_TILE_SIZE }: AvatarProps) {
  const initials = name && getInitials(name);
  if (!initials) {
    return <IconTile icon="account-outline" tone={tone ?? 'neutral'} size={size} />;
  }
  const { foreground, background } = tones[tone ?? getNameTone(name)];

  return (
    <Tile color={background} size={size}>
      <Text
        weight="bold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {initials}
      </Text>
    </Tile>
  );
}

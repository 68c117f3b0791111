import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, useTheme, type Tone } from '../../theme';

export const DEFAULT_TILE_SIZE = 44;

interface TileProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

/** Decorative tinted square behind an icon or initials. */
export function Tile({ tone, size, children }: TileProps) {
  const { colors, radii } = useTheme();
  const borderRadius = (radii.control * size) / DEFAULT_TILE_SIZE;
  const backgroundColor = colors[tones[tone].background];

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

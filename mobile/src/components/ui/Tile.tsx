import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

export const DEFAULT_TILE_SIZE = 44;

interface TileProps {
  color: ColorName;
  size: number;
  children: ReactNode;
}

/** Decorative tinted square behind an icon or initials. */
export function Tile({ color, size, children }: TileProps) {
  const { colors, radii } = useTheme();
  const borderRadius = (radii.control * size) / DEFAULT_TILE_SIZE;
  const backgroundColor = colors[color];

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

import { useId, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createThemedStyles, gradientStops } from '../../theme';

/** Children use the `onGradient` colour. */
export function GradientCard({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const gradientId = useId();
  const [size, setSize] = useState({ width: 0, height: 0 });
  // The bottom-right corner projected on the 135° axis, which keeps the angle at any aspect ratio.
  const axisEnd = (size.width + size.height) / 2;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) });
  }

  return (
    <View style={[styles.card, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
        <Svg {...size}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={axisEnd}
              y2={axisEnd}
            >
              {gradientStops.map(({ offset, color }) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect {...size} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.gradientPrimary,
  },
}));

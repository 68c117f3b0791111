import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers instead of `children`. */
  label: string;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  trackColor?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 74,
  strokeWidth = 7,
  color = 'primary',
  trackColor = 'border',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

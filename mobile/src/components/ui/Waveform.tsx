import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';

const BAR_WIDTH = 4;
const BAR_GAP = 3;
const MAX_LEVEL = 100;

interface WaveformProps {
  /** Any number of values from 0 to 100; they are resampled to the bars that fit. */
  levels: readonly number[];
  /** Fraction of the bars, from 0 to 1, drawn in the primary colour. */
  progress: number;
  height: number;
}

/** Keeps the peak of each interval, so a short sound stays visible. */
function resampleLevels(levels: readonly number[], barCount: number): number[] {
  const levelsPerBar = levels.length / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * levelsPerBar);
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * levelsPerBar));
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
}

export function Waveform({ levels, progress, height }: WaveformProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor((width + BAR_GAP) / (BAR_WIDTH + BAR_GAP));
  const barLevels = useMemo(() => resampleLevels(levels, barCount), [levels, barCount]);
  const activeBarCount = Math.round(progress * barCount);

  return (
    <View
      aria-hidden
      style={[styles.waveform, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {barLevels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < activeBarCount && styles.activeBar,
            { height: (level / MAX_LEVEL) * height },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  waveform: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: BAR_WIDTH / 2,
    backgroundColor: colors.border,
  },
  activeBar: { backgroundColor: colors.primary },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyCallCounts } from '../../api/calls';
import { createThemedStyles } from '../../theme';
import { formatWeekday } from '../../utils/date';
import { Card, Skeleton, Text } from '../ui';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH = 14;
const SKELETON_BAR_HEIGHTS = [40, 24, 68, 52, 36, 44, 60];

function countCalls(day: DailyCallCounts): number {
  return day.answered_count + day.blocked_count;
}

export function WeekChart({ days }: { days: DailyCallCounts[] }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const totalCount = days.reduce((sum, day) => sum + countCalls(day), 0);
  const totalBlockedCount = days.reduce((sum, day) => sum + day.blocked_count, 0);
  const heightPerCall = MAX_BAR_HEIGHT / Math.max(1, ...days.map(countCalls));

  /** The words that follow a call count, as in "chiamate, 6 bloccate". */
  function describeCounts(callCount: number, blockedCount: number): string {
    const calls = t('chart.calls', { count: callCount });
    return blockedCount > 0 ? `${calls}, ${t('chart.blocked', { count: blockedCount })}` : calls;
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <Text variant="caption" color="textSecondary">
          {t('chart.period')}
        </Text>
        <Text variant="hero">{totalCount}</Text>
        <Text variant="caption" color="textSecondary">
          {describeCounts(totalCount, totalBlockedCount)}
        </Text>
      </View>
      <View style={styles.columns}>
        {days.map((day) => {
          const weekday = formatWeekday(day.date);
          const callCount = countCalls(day);
          return (
            <View
              key={day.date}
              accessible
              role="img"
              aria-label={`${weekday}: ${callCount} ${describeCounts(callCount, day.blocked_count)}`}
              style={styles.column}
            >
              {callCount === 0 && <View style={styles.bar} />}
              {day.blocked_count > 0 && (
                <View
                  style={[
                    styles.bar,
                    styles.blockedBar,
                    { height: day.blocked_count * heightPerCall },
                  ]}
                />
              )}
              {day.answered_count > 0 && (
                <View
                  style={[
                    styles.bar,
                    styles.answeredBar,
                    { height: day.answered_count * heightPerCall },
                  ]}
                />
              )}
              <Text variant="caption" color="textSecondary" allowFontScaling={false}>
                {weekday.charAt(0).toUpperCase()}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

export function WeekChartSkeleton() {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={[styles.summary, styles.skeletonLines]}>
        <Skeleton width="70%" height={10} />
        <Skeleton width="40%" height={32} />
        <Skeleton width="85%" height={10} />
      </View>
      <View style={styles.columns}>
        {SKELETON_BAR_HEIGHTS.map((height) => (
          <View key={height} style={styles.column}>
            <Skeleton width={BAR_WIDTH} height={height} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.sm, minHeight: 110 },
  summary: { flex: 1, justifyContent: 'center' },
  skeletonLines: { gap: spacing.sm },
  columns: { width: '54%', flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: {
    width: BAR_WIDTH,
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 5,
    backgroundColor: colors.border,
  },
  blockedBar: { backgroundColor: colors.danger },
  answeredBar: { backgroundColor: colors.primary },
}));

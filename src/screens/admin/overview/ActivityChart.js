import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { AppText } from '../../../components/ui/index.js';
import { createStyles, useLayout, useTheme } from '../../../theme/index.js';
import { describeActivity, formatActivityDate, getAxisMaximum } from './activitySummary.js';

const minimumPlotHeight = 132;
const plotHeightRatio = 0.22;
const barWidthRatio = 0.62;
const barRadius = 2.5;
const minimumBarHeight = 2;
const gridRatios = [1, 0.5, 0];

function useSeriesColors() {
  const { colors } = useTheme();
  return { changes: colors.accentText, messages: colors.selectedBorder };
}

function Plot({ days, width, plotHeight, maximum }) {
  const { colors } = useTheme();
  const seriesColors = useSeriesColors();
  const dayWidth = width / days.length;
  const barWidth = dayWidth * barWidthRatio;
  const getHeight = (count) =>
    count === 0 ? 0 : Math.max(minimumBarHeight, (count / maximum) * (plotHeight - 2));

  return (
    <Svg width={width} height={plotHeight}>
      {gridRatios.map((ratio) => {
        const y = 0.5 + (1 - ratio) * (plotHeight - 1);
        return <Line key={ratio} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />;
      })}
      {days.map(({ date, changeCount, messageCount }, index) => {
        const bar = { x: (index + 0.5) * dayWidth - barWidth / 2, width: barWidth, rx: barRadius };
        const changesHeight = getHeight(changeCount);
        const messagesHeight = getHeight(messageCount);
        const changesTop = plotHeight - 1 - changesHeight;
        const messagesTop = changesTop - 1 - messagesHeight;
        return (
          <G key={date}>
            <Rect {...bar} y={changesTop} height={changesHeight} fill={seriesColors.changes} />
            <Rect {...bar} y={messagesTop} height={messagesHeight} fill={seriesColors.messages} />
          </G>
        );
      })}
    </Svg>
  );
}

function LegendItem({ label, color }) {
  const styles = useStyles();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="metadata" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** One bar a day: changes, with messages stacked on them. */
export function ActivityChart({ days, timeContext }) {
  const styles = useStyles();
  const seriesColors = useSeriesColors();
  const [width, setWidth] = useState(0);
  const plotHeight = Math.max(minimumPlotHeight, Math.round(useLayout().height * plotHeightRatio));
  const maximum = getAxisMaximum(days);
  const labelledDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];
  const labelProps = { variant: 'metadata', color: 'textSecondary', maxFontSizeMultiplier: 1.4 };

  return (
    <View accessible role="img" accessibilityLabel={describeActivity(days, timeContext)}>
      <View style={styles.chart}>
        <View style={styles.valueAxis}>
          {gridRatios.map((ratio) => (
            <AppText key={ratio} {...labelProps} isTabular>
              {(maximum * ratio).toLocaleString()}
            </AppText>
          ))}
        </View>
        <View style={styles.fill}>
          <View
            style={[styles.plot, { height: plotHeight }]}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && (
              <Plot days={days} width={width} plotHeight={plotHeight} maximum={maximum} />
            )}
          </View>
          <View style={styles.dateAxis}>
            {labelledDays.map((day) => (
              <AppText key={day.date} {...labelProps}>
                {formatActivityDate(day, timeContext)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <View style={styles.legend}>
        <LegendItem label="Changes to tables" color={seriesColors.changes} />
        <LegendItem label="Messages" color={seriesColors.messages} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing, typography }) => ({
  fill: { flex: 1, minWidth: 0 },
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: {
    marginBottom: typography.metadata.lineHeight,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { marginVertical: spacing.sm },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
}));

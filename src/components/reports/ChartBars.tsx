import Svg, {G, Line, Path} from 'react-native-svg';
import type {ReportBucket} from '../../types/api.generated';
import {useAppTheme} from '../../styles/theme';

export const PLOT_HEIGHT = 132;
/** The gridlines, from the top, as fractions of the axis maximum. */
export const GRIDLINE_RATIOS = [1, 0.5, 0];

const TOP_PADDING = 8;
const BASELINE_Y = PLOT_HEIGHT - 1;
const BAR_WIDTH_RATIO = 0.36;
const MAX_BAR_WIDTH = 56;
/** The minimum keeps the bar of a small non-zero amount visible. */
const MIN_BAR_HEIGHT = 2;

export function getPlotY(ratio: number): number {
  return BASELINE_Y - ratio * (BASELINE_Y - TOP_PADDING);
}

/** Returns the outline of a bar with rounded top corners. */
function buildBarPath(left: number, width: number, ratio: number): string {
  const top = Math.min(getPlotY(ratio), BASELINE_Y - MIN_BAR_HEIGHT);
  const right = left + width;
  const radius = Math.min(width / 3, 6, BASELINE_Y - top);
  return [
    `M${left} ${BASELINE_Y}V${top + radius}`,
    `Q${left} ${top} ${left + radius} ${top}H${right - radius}`,
    `Q${right} ${top} ${right} ${top + radius}V${BASELINE_Y}Z`,
  ].join('');
}

interface ChartBarsProps {
  buckets: ReportBucket[];
  axisMaximum: number;
  width: number;
}

/** Draws the gridlines and, for each bucket, an income bar left of an expense bar. */
export function ChartBars({buckets, axisMaximum, width}: ChartBarsProps) {
  const {colors} = useAppTheme();
  const columnWidth = width / buckets.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const halfGap = barWidth / 12;

  function renderBar(amountMinor: number, left: number, color: string) {
    return (
      amountMinor > 0 && (
        <Path
          d={buildBarPath(left, barWidth, amountMinor / axisMaximum)}
          fill={color}
        />
      )
    );
  }

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {GRIDLINE_RATIOS.map(ratio => (
        <Line
          key={ratio}
          x2={width}
          y1={getPlotY(ratio)}
          y2={getPlotY(ratio)}
          stroke={colors.outline}
          strokeDasharray={ratio > 0 ? '3 4' : undefined}
        />
      ))}
      {buckets.map((bucket, index) => {
        const center = (index + 0.5) * columnWidth;
        return (
          <G key={bucket.date}>
            {renderBar(
              bucket.income_minor,
              center - halfGap - barWidth,
              colors.chartIncome,
            )}
            {renderBar(
              bucket.expense_minor,
              center + halfGap,
              colors.chartExpense,
            )}
          </G>
        );
      })}
    </Svg>
  );
}

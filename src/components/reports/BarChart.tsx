import {useState} from 'react';
import {I18nManager, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {getAxisMaximum, getColumnIndex} from '../../domain/reports/chartScale';
import type {Report} from '../../types/api.generated';
import {ChartBars} from './ChartBars';
import {ChartColumn} from './ChartColumn';
import {ChartValueAxis} from './ChartValueAxis';

interface BarChartProps {
  report: Report;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The plot handles taps and pans, because a month's columns are below the minimum touch target. */
export function BarChart({report, selectedIndex, onSelect}: BarChartProps) {
  const {buckets, currency_exponent: exponent} = report;
  const [plotWidth, setPlotWidth] = useState(0);
  const axisMaximum = getAxisMaximum(buckets, exponent);

  function selectColumn({x}: {x: number}) {
    onSelect(getColumnIndex(x, plotWidth, buckets.length));
  }

  const tapGesture = useTapGesture({runOnJS: true, onActivate: selectColumn});
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-8, 8],
    failOffsetY: [-12, 12],
    onUpdate: selectColumn,
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <View style={styles.chart}>
      <ChartValueAxis axisMaximum={axisMaximum} exponent={exponent} />
      <View
        style={styles.plot}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={styles.columns}>
            {buckets.map((bucket, index) => (
              <ChartColumn
                key={bucket.date}
                report={report}
                bucket={bucket}
                isHighlighted={buckets.length > 1 && index === selectedIndex}
              />
            ))}
            <View aria-hidden style={styles.bars}>
              <ChartBars
                buckets={buckets}
                axisMaximum={axisMaximum}
                width={plotWidth}
              />
            </View>
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: 8},
  plot: {flex: 1},
  // SVG coordinates are not mirrored in a right-to-left layout, so neither are the columns.
  columns: {flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row'},
  bars: {position: 'absolute', pointerEvents: 'none'},
});

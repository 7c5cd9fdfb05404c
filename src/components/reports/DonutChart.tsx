import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {calculateDonutArcs} from '../../domain/reports/donutArcs';
import {fontFamilies, textVariants} from '../../styles/typography';
import {AppText} from '../common/AppText';

const DIAMETER = 156;
const STROKE_WIDTH = 18;
const ARC_GAP = 3;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** The number of characters that fit inside the ring at the `figure` font size. */
const FULL_SIZE_CHARACTER_COUNT = 10;

interface DonutChartProps {
  label: string;
  total: string;
  segments: {amount: number; color: string}[];
}

/** A screen reader gets only `label` and `total`, because the rows below list each segment. */
export function DonutChart({label, total, segments}: DonutChartProps) {
  const arcs = calculateDonutArcs(
    segments.map(segment => segment.amount),
    CIRCUMFERENCE,
    ARC_GAP,
  );
  const fontSize =
    textVariants.figure.fontSize *
    Math.min(1, FULL_SIZE_CHARACTER_COUNT / total.length);
  return (
    <View accessible testID="report-donut" style={styles.chart}>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          {arcs.map(({offset, length}, index) => (
            <Circle
              key={offset}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={segments[index]?.color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[length, CIRCUMFERENCE - length]}
              strokeDashoffset={CIRCUMFERENCE - offset}
            />
          ))}
        </G>
      </Svg>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <AppText
        variant="figure"
        allowFontScaling={false}
        style={[styles.total, {fontSize}]}>
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 20,
    marginBottom: 10,
  },
  total: {fontFamily: fontFamilies.medium},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {abbreviateAmount} from '../../domain/reports/chartScale';
import {useFormatters} from '../../i18n/formatters';
import {textVariants} from '../../styles/typography';
import {AppText} from '../common/AppText';
import {getPlotY, GRIDLINE_RATIOS} from './ChartBars';

const LABEL_HEIGHT = textVariants.tab.lineHeight;

interface ChartValueAxisProps {
  axisMaximum: number;
  exponent: number;
}

export function ChartValueAxis({axisMaximum, exponent}: ChartValueAxisProps) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  return (
    <View aria-hidden style={styles.axis}>
      {GRIDLINE_RATIOS.map(ratio => {
        const {value, unit} = abbreviateAmount(
          (axisMaximum * ratio) / 10 ** exponent,
        );
        return (
          <AppText
            key={ratio}
            variant="tab"
            color="onSurfaceVariant"
            allowFontScaling={false}>
            {t(`reports.axisUnits.${unit}`, {
              value: value.toLocaleString(locale),
            })}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Centres each label on its gridline.
  axis: {
    marginTop: getPlotY(1) - LABEL_HEIGHT / 2,
    height: getPlotY(0) - getPlotY(1) + LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});

import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../common/AppText';
import {TextLink} from '../common/TextLink';
import {SheetSummary} from '../sheets/SheetSummary';

export interface SummaryRow {
  label: string;
  value: string;
  isTotal?: boolean;
  onPress?: () => void;
}

/** Labelled figures in a sheet. A `false` row is omitted. */
export function SummaryTable({rows}: {rows: (SummaryRow | false)[]}) {
  return (
    <SheetSummary>
      <View testID="summary-table" style={styles.table}>
        {rows
          .filter(row => row !== false)
          .map(({label, value, isTotal, onPress}, index) => (
            <Fragment key={label}>
              {index > 0 && <Divider />}
              <View accessible={!onPress} style={styles.row}>
                {onPress ? (
                  <TextLink
                    label={label}
                    onPress={onPress}
                    style={styles.link}
                  />
                ) : (
                  <AppText
                    variant={isTotal ? 'section' : 'body'}
                    color={isTotal ? 'onSurface' : 'onSurfaceVariant'}>
                    {label}
                  </AppText>
                )}
                <AppText
                  variant={isTotal ? 'heading' : 'bodyStrong'}
                  style={styles.value}>
                  {value}
                </AppText>
              </View>
            </Fragment>
          ))}
      </View>
    </SheetSummary>
  );
}

const styles = StyleSheet.create({
  table: {marginVertical: -13},
  row: {
    minHeight: 41,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    paddingVertical: 6,
  },
  link: {marginVertical: -6},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});

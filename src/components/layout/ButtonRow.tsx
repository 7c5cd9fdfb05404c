import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** A row of buttons that wraps when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  cell: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
});

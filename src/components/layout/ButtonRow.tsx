import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Lays buttons side by side, and stacks them when their labels need more room. */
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

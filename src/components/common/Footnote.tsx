import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

/** An explanation under a group of rows. */
export function Footnote({text}: {text: string}) {
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({text: {paddingHorizontal: 4}});

import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

/** A display-only switch. The enclosing row is the control and has `role="switch"`. */
export function ToggleIndicator({isOn}: {isOn: boolean}) {
  return (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} />
    </View>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});

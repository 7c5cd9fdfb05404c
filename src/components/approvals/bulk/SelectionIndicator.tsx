import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../../styles/theme';
import {Icon} from '../../common/Icon';

/** The visual part of a checkbox, in a box the size of the category icon that it replaces. */
export function SelectionIndicator({isSelected}: {isSelected: boolean}) {
  const {colors} = useAppTheme();
  return (
    <View style={styles.box}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? colors.primary : colors.outlineStrong}
        size={30}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {width: 40, height: 40, alignItems: 'center', justifyContent: 'center'},
});

import {View} from 'react-native';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {useFieldStyles} from './fieldStyles';
import {FieldLabel, FieldMessage} from './FieldText';

interface SelectFieldProps {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** A button, styled as a `TextField`, that opens a picker. */
export function SelectField({
  label,
  isLabelHidden,
  value,
  icon,
  hint,
  error,
  onPress,
}: SelectFieldProps) {
  const {colors} = useAppTheme();
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel text={label} />}
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.frame, Boolean(error) && styles.invalidFrame]}>
        {icon && <Icon name={icon} color={colors.onSurfaceVariant} />}
        <AppText style={styles.value}>{value}</AppText>
        <Icon name="chevron-down" color={colors.onSurfaceVariant} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

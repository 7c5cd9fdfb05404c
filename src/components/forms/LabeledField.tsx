import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useFieldStyles} from './fieldStyles';
import {FieldLabel} from './FieldText';

interface LabeledFieldProps {
  label: string;
  children: ReactNode;
}

/** Gives a picker the same label as a text field. */
export function LabeledField({label, children}: LabeledFieldProps) {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <FieldLabel text={label} />
      {children}
    </View>
  );
}

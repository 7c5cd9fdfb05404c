import {t} from 'i18next';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldLabel, FieldMessage} from '../forms/FieldText';

export function formatChoiceName({
  name,
  archived,
}: {
  name: string;
  archived: boolean;
}): string {
  return archived ? t('transactionForm.archivedName', {name}) : name;
}

interface ChoiceFieldProps {
  label: string;
  error: string | undefined;
  children: ReactNode;
}

/** Puts the error beside the label, because the keyboard can cover the end of the choices. */
export function ChoiceField({label, error, children}: ChoiceFieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <FieldLabel text={label} />
        <FieldMessage error={error} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 3},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

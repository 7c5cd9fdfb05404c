import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ApiFailure} from '../../domain/failure';
import {Button} from '../common/Button';
import {FailureNotice} from '../feedback/Notice';
import {Screen} from '../layout/Screen';
import {ScreenFooter} from '../layout/ScreenFooter';
import {ScrollContent} from '../layout/ScrollContent';
import {StackHeader} from '../layout/StackHeader';

interface FormScreenProps {
  title: string;
  children: ReactNode;
  submitLabel: string;
  secondaryAction?: {label: string; onPress: () => void};
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onSubmit: () => void;
  onBack: () => void;
}

/** A pushed screen of fields whose submit button and failure stay above the keyboard. */
export function FormScreen({
  title,
  children,
  submitLabel,
  secondaryAction,
  failure,
  isSubmitting,
  onSubmit,
  onBack,
}: FormScreenProps) {
  return (
    <Screen>
      <StackHeader title={title} onBack={onBack} />
      <ScrollContent>{children}</ScrollContent>
      <ScreenFooter>
        <FailureNotice failure={failure} />
        <View style={styles.buttons}>
          {secondaryAction && (
            <Button
              {...secondaryAction}
              variant="outlined"
              isDisabled={isSubmitting}
              style={styles.button}
            />
          )}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={onSubmit}
            style={[styles.button, styles.submitButton]}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A second row of buttons would leave no room for a field above the keyboard.
  buttons: {flexDirection: 'row', gap: 12},
  button: {flexGrow: 1, flexShrink: 1},
  submitButton: {minWidth: 96},
});

import type {ReactNode} from 'react';
import type {ApiFailure} from '../../domain/failure';
import {Button} from '../common/Button';
import {FailureNotice} from '../feedback/Notice';
import {ButtonRow} from '../layout/ButtonRow';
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
        <ButtonRow>
          {secondaryAction && (
            <Button
              {...secondaryAction}
              variant="outlined"
              isDisabled={isSubmitting}
            />
          )}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

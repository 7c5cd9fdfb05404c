import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import type {CurrencyUnit} from '../../domain/money';
import {Button} from '../common/Button';
import {FailureNotice} from '../feedback/Notice';
import {ScreenFooter} from '../layout/ScreenFooter';
import type {FormControl} from '../transactionForm/formControl';
import {useIsAmountValid} from '../transactionForm/useIsAmountValid';

interface RecurringFormFooterProps {
  control: FormControl;
  currencyUnit: CurrencyUnit;
  isScheduleValid: boolean;
  failure: ApiFailure | null;
  isSubmitting: boolean;
  onSave: () => void;
}

export function RecurringFormFooter({
  control,
  currencyUnit,
  isScheduleValid,
  failure,
  isSubmitting,
  onSave,
}: RecurringFormFooterProps) {
  const {t} = useTranslation();
  const isAmountValid = useIsAmountValid(control, currencyUnit);
  return (
    <ScreenFooter>
      <FailureNotice failure={failure} />
      <Button
        label={t('common.save')}
        isDisabled={!isAmountValid || !isScheduleValid}
        isLoading={isSubmitting}
        onPress={onSave}
      />
    </ScreenFooter>
  );
}

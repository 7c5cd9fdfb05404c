import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import type {CurrencyUnit} from '../../domain/money';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import type {Role} from '../../types/api.generated';
import {Button} from '../common/Button';
import {FailureNotice} from '../feedback/Notice';
import {ButtonRow} from '../layout/ButtonRow';
import {ScreenFooter} from '../layout/ScreenFooter';
import type {FormControl} from './formControl';
import {useIsAmountValid} from './useIsAmountValid';

interface FormFooterProps {
  control: FormControl;
  role: Role;
  currencyUnit: CurrencyUnit;
  closedThroughDate: string | null;
  failure: ApiFailure | null;
  isBusy: boolean;
  onSave: (options: {isDraft: boolean}) => void;
}

export function FormFooter({
  control,
  role,
  currencyUnit,
  closedThroughDate,
  failure,
  isBusy,
  onSave,
}: FormFooterProps) {
  const {t} = useTranslation();
  const date = useWatch({control, name: 'fields.date', exact: true});
  const isAmountValid = useIsAmountValid(control, currencyUnit);
  // An admin's transaction is approved at once, which a closed period forbids.
  const isDateForbidden =
    role === 'admin' && isInClosedPeriod(date, closedThroughDate);

  return (
    <ScreenFooter>
      <FailureNotice failure={failure} />
      <ButtonRow>
        <Button
          label={t('transactionForm.saveDraft')}
          variant="outlined"
          isDisabled={!isAmountValid || isBusy}
          onPress={() => onSave({isDraft: true})}
        />
        <Button
          label={
            role === 'admin' ? t('common.save') : t('transactionForm.submit')
          }
          isDisabled={!isAmountValid || isDateForbidden || isBusy}
          onPress={() => onSave({isDraft: false})}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}

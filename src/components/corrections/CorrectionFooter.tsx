import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ApiFailure} from '../../domain/failure';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import {parseFormFields} from '../../domain/transactionForm/formFields';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import {
  listValueChanges,
  type TransactionValues,
} from '../../domain/transactions/transactionValues';
import {useFormatters} from '../../i18n/formatters';
import {Button} from '../common/Button';
import {FailureNotice} from '../feedback/Notice';
import {ScreenFooter} from '../layout/ScreenFooter';
import type {FormControl} from '../transactionForm/formControl';
import {useIsAmountValid} from '../transactionForm/useIsAmountValid';

interface CorrectionFooterProps {
  control: FormControl;
  original: TransactionValues;
  choices: FormChoices;
  closedThroughDate: string | null;
  blocker: ApiFailure | null;
  onContinue: () => void;
}

export function CorrectionFooter({
  control,
  original,
  choices,
  closedThroughDate,
  blocker,
  onContinue,
}: CorrectionFooterProps) {
  const {t} = useTranslation();
  const format = useFormatters().getAmountFormat(choices.currencyUnit);
  const fields = useWatch({control, name: 'fields'});
  const isAmountValid = useIsAmountValid(control, choices.currencyUnit);
  const parsed = parseFormFields(fields, choices, format);
  const isUnchanged =
    parsed.isValid && listValueChanges(original, parsed.values).length === 0;
  const isDateClosed = isInClosedPeriod(fields.date, closedThroughDate);
  return (
    <ScreenFooter>
      <FailureNotice failure={blocker} />
      <Button
        label={t('corrections.continue')}
        isDisabled={
          !isAmountValid || isUnchanged || isDateClosed || blocker !== null
        }
        onPress={onContinue}
      />
    </ScreenFooter>
  );
}

import type {TransactionForm} from '../../components/transactionForm/formControl';
import {SharesField} from '../../components/transactionForm/SharesField';
import type {FormChoices} from '../../domain/transactionForm/formChoices';
import {replaceShares, type Share} from '../../domain/transactionForm/shares';
import {useAppSelector} from '../../hooks/useAppStore';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useFormatters} from '../../i18n/formatters';
import {selectStudentViews} from '../../store/students/studentSelectors';

interface SharesFieldContainerProps {
  form: TransactionForm;
  choices: FormChoices;
}

export function SharesFieldContainer({
  form: {control, getValues, setValue},
  choices: {categories, currencyUnit},
}: SharesFieldContainerProps) {
  const {getAmountFormat} = useFormatters();
  const settings = useOfflineQuery('settings').data;
  // Existing shares are shown even if the students have never loaded.
  const students = useAppSelector(selectStudentViews) ?? [];

  function changeShares(shares: Share[]) {
    if (getValues('fields.amountText') === '') {
      setValue('fields.amountCurrency', currencyUnit.currency);
    }
    const fields = replaceShares(
      getValues('fields'),
      shares,
      getAmountFormat(currencyUnit),
    );
    for (const name of ['derivedAmountText', 'amountText', 'shares'] as const) {
      setValue(`fields.${name}`, fields[name], {shouldDirty: true});
    }
  }

  return (
    settings && (
      <SharesField
        control={control}
        roster={{students, settings}}
        categories={categories}
        currencyUnit={currencyUnit}
        onChange={changeShares}
      />
    )
  );
}

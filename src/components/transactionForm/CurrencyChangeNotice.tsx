import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasCurrencyChanged} from '../../domain/transactionForm/formFields';
import {Button} from '../common/Button';
import {Notice} from '../feedback/Notice';
import {useAnnouncement} from '../feedback/useAnnouncement';
import type {FormControl} from './formControl';

interface CurrencyChangeNoticeProps {
  control: FormControl;
  currency: string;
}

/** Asks the user to confirm an amount that was entered in another currency than `currency`. */
export function CurrencyChangeNotice({
  control,
  currency,
}: CurrencyChangeNoticeProps) {
  const {t} = useTranslation();
  const amountText = useWatch({
    control,
    name: 'fields.amountText',
    exact: true,
  });
  const {
    field: {value: amountCurrency, onChange},
  } = useController({control, name: 'fields.amountCurrency'});
  const title = hasCurrencyChanged({amountText, amountCurrency}, currency)
    ? t('transactionForm.currencyChange.title', {currency})
    : undefined;
  useAnnouncement(title);
  if (title === undefined) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title={title}
        detail={
          amountCurrency === null
            ? t('transactionForm.currencyChange.unknownCurrency')
            : t('transactionForm.currencyChange.formerCurrency', {
                currency: amountCurrency,
              })
        }
      />
      <Button
        label={t('transactionForm.currencyChange.confirm', {currency})}
        variant="tonal"
        onPress={() => onChange(currency)}
      />
    </>
  );
}

import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CurrencyUnit} from '../../domain/money';
import {getExcessMinor} from '../../domain/transactionForm/shares';
import {useFormatters} from '../../i18n/formatters';
import {SwitchCard} from '../forms/SwitchCard';
import type {FormControl} from './formControl';

interface ExcessDiscountSwitchProps {
  control: FormControl;
  currencyUnit: CurrencyUnit;
}

/** Offers a discount for the part of a refund that exceeds the student's credit. */
export function ExcessDiscountSwitch({
  control,
  currencyUnit,
}: ExcessDiscountSwitchProps) {
  const {t} = useTranslation();
  const {getAmountFormat, formatMoney} = useFormatters();
  const fields = useWatch({control, name: 'fields'});
  const {value, onChange} = useController({
    control,
    name: 'fields.isExcessDiscounted',
  }).field;
  const excessMinor = getExcessMinor(fields, getAmountFormat(currencyUnit));
  return (
    excessMinor > 0 && (
      <SwitchCard
        title={t('shares.discountExcess', {
          amount: formatMoney(excessMinor, currencyUnit),
        })}
        subtitle={t('shares.discountExcessHint')}
        isOn={value}
        onChange={onChange}
      />
    )
  );
}

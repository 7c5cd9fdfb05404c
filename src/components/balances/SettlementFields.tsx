import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseAmount} from '../../domain/amountText';
import {
  getSettlementDirection,
  TRANSFER_RANGE,
} from '../../domain/balances/accountViews';
import {useFormatters} from '../../i18n/formatters';
import type {MoneyAccount} from '../../types/api.generated';
import {ChipRow, RadioChip} from '../forms/Chip';
import {FormAmountInput} from '../forms/FormAmountInput';
import {LabeledField} from '../forms/LabeledField';
import {useBalanceTexts} from './balanceTexts';

export interface SettlementFormValues {
  amountText: string;
  schoolAccountId: string;
}

interface SettlementFieldsProps {
  control: Control<SettlementFormValues>;
  account: MoneyAccount;
  schoolAccounts: MoneyAccount[];
}

export function SettlementFields({
  control,
  account,
  schoolAccounts,
}: SettlementFieldsProps) {
  const {t} = useTranslation();
  const format = useFormatters().getAmountFormat(account);
  const {formatMagnitude} = useBalanceTexts(account);
  const amount = parseAmount(
    useWatch({control, name: 'amountText'}),
    format,
    TRANSFER_RANGE,
  );
  const {value: selectedId, onChange: selectAccount} = useController({
    control,
    name: 'schoolAccountId',
  }).field;
  const direction = getSettlementDirection(account);
  const accountLabel = t(`settleUp.${direction}.account`);

  function describeRemainder(amountMinor: number): string {
    const remainderMinor =
      account.settlement_minor -
      Math.sign(account.settlement_minor) * amountMinor;
    if (remainderMinor === 0) {
      return t('settleUp.noRemainder');
    }
    return t(
      remainderMinor > 0 ? 'settleUp.remainderHeld' : 'settleUp.remainderOwed',
      {
        name: account.name,
        amount: formatMagnitude(remainderMinor),
      },
    );
  }

  return (
    <>
      <FormAmountInput
        control={control}
        name="amountText"
        label={t(`settleUp.${direction}.amount`)}
        hint={
          amount.isValid ? describeRemainder(amount.amountMinor) : undefined
        }
        requiredMessage={t('moneyAccounts.amountRequired')}
        currencyUnit={account}
        range={TRANSFER_RANGE}
      />
      <LabeledField label={accountLabel}>
        <ChipRow role="radiogroup" aria-label={accountLabel}>
          {schoolAccounts.map(({id, name}) => (
            <RadioChip
              key={id}
              label={name}
              isSelected={id === selectedId}
              onPress={() => selectAccount(id)}
            />
          ))}
        </ChipRow>
      </LabeledField>
    </>
  );
}

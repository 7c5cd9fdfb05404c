import {memo, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PaymentMethod} from '../../types/api.generated';
import {Chip, ChipRow} from '../forms/Chip';
import {ChoiceField, formatChoiceName} from './ChoiceField';
import type {FormControl} from './formControl';

interface MethodChipProps {
  method: PaymentMethod;
  isSelected: boolean;
  onSelect: (methodId: string) => void;
}

const MethodChip = memo(function MethodChip({
  method,
  isSelected,
  onSelect,
}: MethodChipProps) {
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      label={formatChoiceName(method)}
      isSelected={isSelected}
      leadingIcon={isSelected ? 'check' : undefined}
      onPress={() => onSelect(method.id)}
    />
  );
});

interface PaymentMethodFieldProps {
  control: FormControl;
  paymentMethods: PaymentMethod[];
}

export function PaymentMethodField({
  control,
  paymentMethods,
}: PaymentMethodFieldProps) {
  const {t} = useTranslation();
  const {
    field: {value, onChange},
    fieldState: {invalid},
  } = useController({control, name: 'fields.paymentMethodId'});
  // The preselected method comes first, so that it is never scrolled out of view.
  const [preselectedId] = useState(value);
  const orderedMethods = [
    ...paymentMethods.filter(({id}) => id === preselectedId),
    ...paymentMethods.filter(({id}) => id !== preselectedId),
  ];
  const label = t('transactionForm.paymentMethod');

  return (
    <ChoiceField
      label={label}
      error={invalid ? t('transactionForm.paymentMethodRequired') : undefined}>
      <ChipRow role="radiogroup" aria-label={label}>
        {orderedMethods.map(method => (
          <MethodChip
            key={method.id}
            method={method}
            isSelected={method.id === value}
            onSelect={onChange}
          />
        ))}
      </ChipRow>
    </ChoiceField>
  );
}

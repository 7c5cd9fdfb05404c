import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PaymentMethod} from '../../types/api.generated';
import {Chip, ChipRow} from '../forms/Chip';
import {ChoiceField, formatChoiceName} from './ChoiceField';
import type {FormControl} from './formControl';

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
    field: {value, onChange, onBlur},
    fieldState: {invalid, isTouched},
  } = useController({control, name: 'fields.paymentMethodId'});
  // The preselected method comes first, so that it is never scrolled out of view.
  const [preselectedId, setPreselectedId] = useState(value);
  if (!isTouched && value !== preselectedId) {
    setPreselectedId(value);
  }
  const orderedMethods = [
    ...paymentMethods.filter(({id}) => id === preselectedId),
    ...paymentMethods.filter(({id}) => id !== preselectedId),
  ];
  const label = t('transactionForm.paymentMethod');

  function selectMethod(id: string) {
    // Marks the field as touched, so that a change of type keeps this choice.
    onBlur();
    onChange(id);
  }

  return (
    <ChoiceField
      label={label}
      error={invalid ? t('transactionForm.paymentMethodRequired') : undefined}>
      <ChipRow role="radiogroup" aria-label={label}>
        {orderedMethods.map(method => (
          <Chip
            key={method.id}
            role="radio"
            aria-checked={method.id === value}
            label={formatChoiceName(method)}
            isSelected={method.id === value}
            leadingIcon={method.id === value ? 'check' : undefined}
            onPress={() => selectMethod(method.id)}
          />
        ))}
      </ChipRow>
    </ChoiceField>
  );
}

import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TransactionType} from '../../types/api.generated';
import {SegmentedControl} from '../forms/SegmentedControl';
import type {FormControl} from './formControl';

interface TypeFieldProps {
  control: FormControl;
  onChange: (type: TransactionType) => void;
}

export function TypeField({control, onChange}: TypeFieldProps) {
  const {t} = useTranslation();
  const value = useWatch({control, name: 'fields.type', exact: true});
  return (
    <SegmentedControl
      label={t('transactionForm.type')}
      options={[
        {value: 'income', label: t('types.income'), icon: 'trending-up'},
        {value: 'expense', label: t('types.expense'), icon: 'trending-down'},
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

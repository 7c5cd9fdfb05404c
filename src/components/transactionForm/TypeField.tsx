import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../forms/SegmentedControl';
import type {FormControl} from './formControl';

export function TypeField({control}: {control: FormControl}) {
  const {t} = useTranslation();
  const {
    field: {value, onChange},
  } = useController({control, name: 'fields.type'});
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

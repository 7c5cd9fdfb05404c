import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../forms/TextField';
import type {FormControl} from './formControl';

const MAX_DESCRIPTION_LENGTH = 500;

export function DescriptionField({control}: {control: FormControl}) {
  const {t} = useTranslation();
  const {
    field: {value, onChange},
  } = useController({control, name: 'fields.description'});
  return (
    <TextField
      label={t('transactionForm.description')}
      isLabelHidden
      icon="text-short"
      placeholder={t('transactionForm.descriptionPlaceholder')}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_DESCRIPTION_LENGTH}
      hint={
        value.length >= MAX_DESCRIPTION_LENGTH
          ? t('transactionForm.descriptionLimit', {
              maximum: MAX_DESCRIPTION_LENGTH,
            })
          : undefined
      }
      enterKeyHint="done"
    />
  );
}

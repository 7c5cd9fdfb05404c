import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import {getOptionalTextRules, getRequiredTextRules} from '../forms/fieldProps';
import {FormTextField} from '../forms/FormTextField';

export interface StudentFields {
  name: string;
  note: string;
}

interface StudentInputsProps {
  /** A name that is among these gets a hint, because a student cannot be deleted. */
  existingNames?: string[];
  /** The inputs between the name and the note. */
  children?: ReactNode;
}

/** The inputs of the `StudentFields` in the enclosing `FormProvider`. */
export function StudentInputs({
  existingNames = [],
  children,
}: StudentInputsProps) {
  const {t} = useTranslation();
  const {control} = useFormContext<StudentFields>();
  const typedName = useWatch({control, name: 'name'}).trim().toLowerCase();
  const hasNamesake = existingNames.some(
    name => name.toLowerCase() === typedName,
  );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('studentForm.name')}
        hint={hasNamesake ? t('studentForm.namesake') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        rules={getRequiredTextRules(
          t('studentForm.nameRequired'),
          MAX_TEXT_LENGTHS.studentName,
        )}
      />
      {children}
      <FormTextField
        control={control}
        name="note"
        label={t('studentForm.note')}
        hint={t('studentForm.noteHint')}
        multiline
        rules={getOptionalTextRules(MAX_TEXT_LENGTHS.studentNote)}
      />
    </>
  );
}

import type {ReactNode} from 'react';
import {Controller, useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormTextField} from '../../components/forms/FormTextField';
import {
  CategoryStyleFields,
  type CategoryFormValues,
} from '../../components/school/CategoryStyleFields';
import {getRequiredTextRules} from '../../components/forms/fieldProps';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {SwitchCard} from '../../components/forms/SwitchCard';
import {CategoryAvatar} from '../../components/transactions/CategoryAvatar';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import type {Category, TransactionType} from '../../types/api.generated';

interface CategoryFormScreenProps extends FormRouteProps<CategoryFormValues> {
  type: TransactionType;
  /** Undefined for a new category. */
  category: Category | undefined;
  initialValues: CategoryFormValues;
  archiveRow: ReactNode;
}

export function CategoryFormScreen({
  type,
  category,
  initialValues,
  archiveRow,
  ...formProps
}: CategoryFormScreenProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: initialValues});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={
        category ? t('categories.editTitle') : t(`categories.newTitle.${type}`)
      }
      submitLabel={t('common.save')}
      fieldsByFailureCode={{name_taken: 'name'}}>
      <CategoryPreview control={form.control} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('categories.name')}
        placeholder={t(`categories.namePlaceholder.${type}`)}
        hint={category && t('categories.renameHint')}
        autoCapitalize="words"
        enterKeyHint="done"
        rules={getRequiredTextRules(
          t('categories.nameRequired'),
          MAX_TEXT_LENGTHS.categoryName,
        )}
      />
      <CategoryStyleFields control={form.control} />
      {type === 'income' && (
        <Controller
          control={form.control}
          name="is_student_fee"
          render={({field: {value, onChange}}) => (
            <SwitchCard
              title={t('students.feeCategory')}
              subtitle={t('students.feeCategoryHint')}
              isOn={value}
              onChange={onChange}
            />
          )}
        />
      )}
      {archiveRow}
    </GuardedFormScreen>
  );
}

function CategoryPreview({control}: {control: Control<CategoryFormValues>}) {
  const [icon, color] = useWatch({control, name: ['icon', 'color']});
  return (
    <View style={styles.preview}>
      <CategoryAvatar category={{icon, color}} size={72} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {alignItems: 'center', marginBottom: -8},
});

import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CategoryOrderList} from '../../components/school/CategoryOrderList';
import {Footnote} from '../../components/common/Footnote';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import type {Category} from '../../types/api.generated';

export interface CategoryOrder {
  categories: Category[];
}

export function CategoryOrderScreen({
  categories,
  ...formProps
}: CategoryOrder & FormRouteProps<CategoryOrder>) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {categories}});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t('categories.orderTitle')}
      submitLabel={t('categories.saveOrder')}>
      <Controller
        control={form.control}
        name="categories"
        render={({field}) => (
          <CategoryOrderList
            categories={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Footnote text={t('categories.orderHint')} />
    </GuardedFormScreen>
  );
}

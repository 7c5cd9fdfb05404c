import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Footnote} from '../../components/common/Footnote';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import type {SchoolListItem} from '../../components/school/ItemIcon';
import {OrderList} from '../../components/school/OrderList';

export interface OrderFormValues {
  items: SchoolListItem[];
}

interface OrderScreenProps
  extends OrderFormValues, FormRouteProps<OrderFormValues> {
  title: string;
}

export function OrderScreen({items, ...formProps}: OrderScreenProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {items}});
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      submitLabel={t('ordering.save')}>
      <Controller
        control={form.control}
        name="items"
        render={({field}) => (
          <OrderList items={field.value} onChange={field.onChange} />
        )}
      />
      <Footnote text={t('ordering.hint')} />
    </GuardedFormScreen>
  );
}

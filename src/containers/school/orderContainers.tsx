import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import type {AppRouteProps} from '../../navigation/routes';
import {
  OrderScreen,
  type OrderFormValues,
} from '../../screens/school/OrderScreen';
import {
  useReorderCategoriesMutation,
  useReorderPaymentMethodsMutation,
} from '../../store/school/schoolApi';

function listIds(items: {id: string}[]): string[] {
  return items.map(({id}) => id);
}

function useOrderForm(
  saveOrder: (ids: string[], submissionId: string) => Promise<unknown>,
) {
  const {t} = useTranslation();
  return useFormRoute<OrderFormValues>(async ({items}, submissionId) => {
    await saveOrder(listIds(items), submissionId);
    showSuccessToast(t('ordering.saved'));
  }).formProps;
}

export function CategoryOrderContainer({
  route,
}: AppRouteProps<'CategoryOrder'>) {
  const {t} = useTranslation();
  const {data: categories = []} = useOfflineQuery('categories');
  const items = categories.filter(
    ({type, archived}) => type === route.params.type && !archived,
  );
  const edit = useRecordEdit({category_ids: listIds(items)});
  const [reorderCategories] = useReorderCategoriesMutation();
  const formProps = useOrderForm((ids, submissionId) =>
    edit.saveChanges(
      {category_ids: ids},
      async changes =>
        changes.category_ids &&
        reorderCategories({
          ...changes,
          category_ids: ids,
          submissionId,
        }).unwrap(),
    ),
  );
  return (
    <OrderScreen
      {...formProps}
      title={t('categories.orderTitle')}
      items={items}
    />
  );
}

export function PaymentMethodOrderContainer() {
  const {t} = useTranslation();
  const {data: paymentMethods = []} = useOfflineQuery('paymentMethods');
  const items = paymentMethods.filter(({archived}) => !archived);
  const edit = useRecordEdit({payment_method_ids: listIds(items)});
  const [reorderPaymentMethods] = useReorderPaymentMethodsMutation();
  const formProps = useOrderForm((ids, submissionId) =>
    edit.saveChanges(
      {payment_method_ids: ids},
      async changes =>
        changes.payment_method_ids &&
        reorderPaymentMethods({
          ...changes,
          payment_method_ids: ids,
          submissionId,
        }).unwrap(),
    ),
  );
  return (
    <OrderScreen
      {...formProps}
      title={t('paymentMethods.orderTitle')}
      items={items}
    />
  );
}

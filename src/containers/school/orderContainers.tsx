import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {
  OrderScreen,
  type OrderFormValues,
} from '../../screens/school/OrderScreen';
import {
  useReorderCategoriesMutation,
  useReorderPaymentMethodsMutation,
} from '../../store/school/schoolApi';

function useOrderForm(
  saveOrder: (ids: string[], submissionId: string) => Promise<unknown>,
) {
  const {t} = useTranslation();
  return useFormRoute<OrderFormValues>(async ({items}, submissionId) => {
    const ids = items.map(({id}) => id);
    await saveOrder(ids, submissionId);
    showSuccessToast(t('ordering.saved'));
  }).formProps;
}

export function CategoryOrderContainer({
  route,
}: AppRouteProps<'CategoryOrder'>) {
  const {t} = useTranslation();
  const {data: categories = []} = useOfflineQuery('categories');
  const [reorderCategories] = useReorderCategoriesMutation();
  const formProps = useOrderForm((ids, submissionId) =>
    reorderCategories({category_ids: ids, submissionId}).unwrap(),
  );
  return (
    <OrderScreen
      {...formProps}
      title={t('categories.orderTitle')}
      items={categories.filter(
        ({type, archived}) => type === route.params.type && !archived,
      )}
    />
  );
}

export function PaymentMethodOrderContainer() {
  const {t} = useTranslation();
  const {data: paymentMethods = []} = useOfflineQuery('paymentMethods');
  const [reorderPaymentMethods] = useReorderPaymentMethodsMutation();
  const formProps = useOrderForm((ids, submissionId) =>
    reorderPaymentMethods({payment_method_ids: ids, submissionId}).unwrap(),
  );
  return (
    <OrderScreen
      {...formProps}
      title={t('paymentMethods.orderTitle')}
      items={paymentMethods.filter(({archived}) => !archived)}
    />
  );
}

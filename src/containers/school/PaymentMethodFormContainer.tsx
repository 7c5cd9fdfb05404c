import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {PaymentMethodFormScreen} from '../../screens/school/PaymentMethodFormScreen';
import type {CreatePaymentMethodRequest} from '../../types/api.generated';
import {
  useCreatePaymentMethodMutation,
  useUpdatePaymentMethodMutation,
} from '../../store/school/schoolApi';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {ArchiveRowContainer} from './ArchiveRowContainer';

export function PaymentMethodFormContainer({
  route,
}: AppRouteProps<'PaymentMethodForm'>) {
  const {paymentMethodId} = route.params;
  const {t} = useTranslation();
  const paymentMethod = useOfflineQuery('paymentMethods').data?.find(
    ({id}) => id === paymentMethodId,
  );
  const [createPaymentMethod] = useCreatePaymentMethodMutation();
  const [updatePaymentMethod] = useUpdatePaymentMethodMutation();

  async function savePaymentMethod(values: CreatePaymentMethodRequest) {
    const request = paymentMethodId
      ? updatePaymentMethod({id: paymentMethodId, ...values})
      : createPaymentMethod(values);
    await request.unwrap();
    showSuccessToast(t('paymentMethods.saved'));
  }

  const {formProps, closeForm} = useFormRoute(savePaymentMethod);

  async function archivePaymentMethod(id: string) {
    await updatePaymentMethod({id, archived: true}).unwrap();
    closeForm();
  }

  return (
    <PaymentMethodFormScreen
      {...formProps}
      paymentMethod={paymentMethod}
      archiveRow={
        paymentMethod && (
          <ArchiveRowContainer
            label={t('paymentMethods.archive')}
            name={paymentMethod.name}
            archiveItem={() => archivePaymentMethod(paymentMethod.id)}
          />
        )
      }
    />
  );
}

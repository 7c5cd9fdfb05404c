import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import {useActiveBalances} from '../../hooks/balances/useBalances';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import type {AppRouteProps} from '../../navigation/routes';
import {
  PaymentMethodFormScreen,
  type PaymentMethodFormValues,
} from '../../screens/school/PaymentMethodFormScreen';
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
  const balances = useActiveBalances();
  const {saveChanges} = useRecordEdit({
    name: paymentMethod?.name,
    kind: paymentMethod?.kind,
    money_account_id: paymentMethod?.money_account_id,
  });

  async function savePaymentMethod(
    {name, rule}: PaymentMethodFormValues,
    submissionId: string,
  ) {
    const values = {name, ...rule};
    if (paymentMethodId) {
      await saveChanges(values, changes =>
        updatePaymentMethod({
          id: paymentMethodId,
          ...changes,
          submissionId,
        }).unwrap(),
      );
    } else {
      await createPaymentMethod({...values, submissionId}).unwrap();
    }
    showSuccessToast(t('paymentMethods.saved'));
  }

  const {formProps, closeForm} = useFormRoute(savePaymentMethod);

  async function archivePaymentMethod(id: string, submissionId: string) {
    await updatePaymentMethod({id, archived: true, submissionId}).unwrap();
    closeForm();
  }

  return (
    <PaymentMethodFormScreen
      {...formProps}
      paymentMethod={paymentMethod}
      accounts={balances?.accounts}
      archiveRow={
        paymentMethod && (
          <ArchiveRowContainer
            label={t('paymentMethods.archive')}
            name={paymentMethod.name}
            archiveItem={submissionId =>
              archivePaymentMethod(paymentMethod.id, submissionId)
            }
          />
        )
      }
    />
  );
}

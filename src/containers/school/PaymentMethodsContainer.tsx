import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useOnlineQueryState} from '../../hooks/useOnlineQueryState';
import type {AppRouteProps} from '../../navigation/routes';
import {PaymentMethodsScreen} from '../../screens/school/PaymentMethodsScreen';
import {
  schoolApi,
  useUpdatePaymentMethodMutation,
} from '../../store/school/schoolApi';

export function PaymentMethodsContainer({
  navigation,
}: AppRouteProps<'PaymentMethods'>) {
  const query = useOnlineQueryState(
    schoolApi.useListPaymentMethodsQuery(),
    useOfflineQuery('paymentMethods').data,
  );
  const [updatePaymentMethod] = useUpdatePaymentMethodMutation();
  return (
    <PaymentMethodsScreen
      query={query}
      onAdd={() => navigation.navigate('PaymentMethodForm', {})}
      onEdit={({id}) =>
        navigation.navigate('PaymentMethodForm', {paymentMethodId: id})
      }
      onRestore={({id}) => updatePaymentMethod({id, archived: false}).unwrap()}
      onReorder={() => navigation.navigate('PaymentMethodOrder')}
      onBack={() => navigation.goBack()}
    />
  );
}

import {usePaymentMethods} from '../../hooks/data/useSchoolData';
import {useOnlineState} from '../../hooks/useOnlineQuery';
import type {AppRouteProps} from '../../navigation/routes';
import {PaymentMethodsScreen} from '../../screens/school/PaymentMethodsScreen';
import {useUpdatePaymentMethodMutation} from '../../store/api/schoolApi';

export function PaymentMethodsContainer({
  navigation,
}: AppRouteProps<'PaymentMethods'>) {
  const query = useOnlineState(usePaymentMethods());
  const [updatePaymentMethod] = useUpdatePaymentMethodMutation();
  return (
    <PaymentMethodsScreen
      query={query}
      onAdd={() => navigation.navigate('PaymentMethodForm', {})}
      onEdit={({id}) =>
        navigation.navigate('PaymentMethodForm', {paymentMethodId: id})
      }
      onRestore={({id}) => updatePaymentMethod({id, archived: false}).unwrap()}
      onBack={() => navigation.goBack()}
    />
  );
}

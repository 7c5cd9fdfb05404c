import {useNavigation} from '@react-navigation/native';
import {AddButton} from '../../components/transactions/AddButton';
import type {AppNavigation} from '../../navigation/routes';

export function AddButtonContainer() {
  const navigation = useNavigation<AppNavigation>();
  return <AddButton onPress={() => navigation.navigate('TransactionForm')} />;
}

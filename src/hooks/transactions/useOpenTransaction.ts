import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import type {AppNavigation} from '../../navigation/routes';

/** Returns a stable function that opens a transaction's detail screen. */
export function useOpenTransaction() {
  const navigation = useNavigation<AppNavigation>();
  return useCallback(
    ({id, client_id}: TransactionReference) =>
      navigation.navigate('TransactionDetail', {id, client_id}),
    [navigation],
  );
}

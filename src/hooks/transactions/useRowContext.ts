import {useMemo} from 'react';
import type {RowContext} from '../../domain/transactions/rowContext';
import {useCurrentUser} from '../auth/useCurrentUser';
import {useOfflineQuery} from '../useOfflineQuery';

function indexById<Item extends {id: string}>(items: Item[] = []) {
  return new Map(items.map(item => [item.id, item]));
}

export function useRowContext(): RowContext {
  const {role} = useCurrentUser();
  const {data: categories} = useOfflineQuery('categories');
  const {data: paymentMethods} = useOfflineQuery('paymentMethods');
  return useMemo(
    () => ({
      viewerRole: role,
      categoriesById: indexById(categories),
      paymentMethodsById: indexById(paymentMethods),
    }),
    [role, categories, paymentMethods],
  );
}

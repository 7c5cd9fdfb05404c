import {useMemo} from 'react';
import type {RowContext} from '../../domain/transactions/rowContext';
import {useCategories, usePaymentMethods} from '../school/useSchoolData';
import {useCurrentUser} from '../auth/useCurrentUser';

function indexById<Item extends {id: string}>(items: Item[] = []) {
  return new Map(items.map(item => [item.id, item]));
}

export function useRowContext(): RowContext {
  const {role} = useCurrentUser();
  const {data: categories} = useCategories();
  const {data: paymentMethods} = usePaymentMethods();
  return useMemo(
    () => ({
      viewerRole: role,
      categoriesById: indexById(categories),
      paymentMethodsById: indexById(paymentMethods),
    }),
    [role, categories, paymentMethods],
  );
}

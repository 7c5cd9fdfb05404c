import {
  getPermittedActions,
  type PermittedActions,
} from '../../domain/transactions/transactionActions';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useCurrentUser} from '../auth/useCurrentUser';
import {useRefetchWhileFocused} from '../useRefetchWhileFocused';
import {useListUsersQuery} from '../../store/users/usersApi';

export function usePermittedActions(
  transaction: TransactionView,
  closedThroughDate: string | null,
): PermittedActions {
  const user = useCurrentUser();
  const dependsOnCreator =
    user.role === 'admin' &&
    transaction.created_by !== user.id &&
    ['draft', 'rejected'].includes(transaction.status);
  const {data: users} = useRefetchWhileFocused(
    useListUsersQuery(undefined, {skip: !dependsOnCreator}),
  );
  // An anonymised creator is not in `users`.
  const isCreatorActive =
    users?.some(({id, active}) => id === transaction.created_by && active) ??
    true;
  return getPermittedActions(transaction, {
    user,
    closedThroughDate,
    isCreatorActive,
  });
}

import {useInitialForm} from '../../hooks/transactionForm/useInitialForm';
import type {AppRouteProps} from '../../navigation/routes';
import {FormChoicesLoader} from './FormChoicesLoader';
import {TransactionFormContainer} from './TransactionFormContainer';

export function TransactionFormLoader({
  route: {params: source},
}: AppRouteProps<'TransactionForm'>) {
  const initialForm = useInitialForm(source);
  return (
    <FormChoicesLoader original={initialForm.original}>
      {loaded => (
        <TransactionFormContainer
          {...loaded}
          initialForm={initialForm}
          isRestored={source?.kind === 'restored'}
        />
      )}
    </FormChoicesLoader>
  );
}

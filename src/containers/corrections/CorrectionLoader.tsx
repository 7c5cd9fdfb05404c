import type {AppRouteProps} from '../../navigation/routes';
import {FormChoicesLoader} from '../transactionForm/FormChoicesLoader';
import {CorrectionContainer} from './CorrectionContainer';

export function CorrectionLoader({route}: AppRouteProps<'Correction'>) {
  const {original} = route.params;
  return (
    <FormChoicesLoader original={original}>
      {loaded => <CorrectionContainer {...loaded} original={original} />}
    </FormChoicesLoader>
  );
}

import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';
import {showSuccessToast} from '../components/feedback/toast';
import {useAppDispatch} from '../hooks/useAppStore';
import {
  getOpenForm,
  wasPickInterrupted,
} from '../store/transactionForm/openForm';
import type {AppNavigation} from './routes';

/** On mount, reopens the form that was open when the app was terminated. */
export function useFormRestoration() {
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const restoreForm = useEffectEvent(async () => {
    const form = dispatch(getOpenForm());
    if (!form) {
      return;
    }
    navigation.navigate('TransactionForm', {kind: 'restored', form});
    // The receipts field reports an interrupted pick.
    if (!(await dispatch(wasPickInterrupted()))) {
      showSuccessToast(t('transactionForm.restored'));
    }
  });
  useEffect(() => void restoreForm(), []);
}

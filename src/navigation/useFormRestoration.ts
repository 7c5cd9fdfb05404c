import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';
import {showSuccessToast} from '../components/feedback/toast';
import {useAppDispatch} from '../hooks/useAppStore';
import {getOpenForm} from '../store/transactionForm/openForm';
import type {AppNavigation} from './routes';

/** On mount, reopens the form that was open when the app was terminated. */
export function useFormRestoration() {
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const restoreForm = useEffectEvent(() => {
    const form = dispatch(getOpenForm());
    if (form) {
      navigation.navigate('TransactionForm', {kind: 'restored', form});
      showSuccessToast(t('transactionForm.restored'));
    }
  });
  useEffect(() => restoreForm(), []);
}

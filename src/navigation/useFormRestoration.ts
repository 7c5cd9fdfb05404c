import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';
import {showErrorToast, showSuccessToast} from '../components/feedback/toast';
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
    if (await dispatch(wasPickInterrupted())) {
      // The receipts field keeps the explanation, but may be scrolled out of view.
      showErrorToast(t('attachments.notAdded'));
    } else {
      showSuccessToast(t('transactionForm.restored'));
    }
  });
  useEffect(() => void restoreForm(), []);
}

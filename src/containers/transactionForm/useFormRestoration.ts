import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';
import {showSuccessToast} from '../../components/feedback/toast';
import {useOpenForm} from '../../hooks/transactionForm/useOpenForm';
import type {AppNavigation} from '../../navigation/routes';

/** On mount, reopens the form that was open when the app was terminated. */
export function useFormRestoration() {
  const navigation = useNavigation<AppNavigation>();
  const {getOpenForm} = useOpenForm();
  const restoreForm = useEffectEvent(() => {
    const form = getOpenForm();
    if (form) {
      navigation.navigate('TransactionForm', {kind: 'restored', form});
      showSuccessToast(t('transactionForm.restored'));
    }
  });
  useEffect(() => restoreForm(), []);
}

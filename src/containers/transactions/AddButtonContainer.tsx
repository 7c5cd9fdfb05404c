import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {AddButton} from '../../components/transactions/AddButton';
import type {FormSource} from '../../domain/transactionForm/formSource';
import type {AppNavigation} from '../../navigation/routes';
import {TemplateSheetContainer} from '../transactionForm/TemplateSheetContainer';

export function AddButtonContainer() {
  const navigation = useNavigation<AppNavigation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openForm(source?: FormSource) {
    setIsSheetOpen(false);
    navigation.navigate('TransactionForm', source);
  }

  return (
    <>
      <AddButton
        onPress={() => openForm()}
        onShowTemplates={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TemplateSheetContainer
          onOpenForm={openForm}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {ListRow} from '../layout/ListRow';
import {BottomSheet} from '../sheets/BottomSheet';
import {SheetRows} from '../sheets/OptionSheet';

interface AddStudentsSheetProps {
  onOpen: (route: 'Imports' | 'Students') => void;
  onDismiss: () => void;
}

export function AddStudentsSheet({onOpen, onDismiss}: AddStudentsSheetProps) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('gettingStarted.steps.students.title')}
      onDismiss={onDismiss}>
      <SheetRows>
        <ListRow
          icon="file-table-outline"
          title={t('gettingStarted.importStudents')}
          onPress={() => onOpen('Imports')}
        />
        <ListRow
          icon="account-plus-outline"
          title={t('gettingStarted.typeStudents')}
          onPress={() => onOpen('Students')}
        />
      </SheetRows>
    </BottomSheet>
  );
}

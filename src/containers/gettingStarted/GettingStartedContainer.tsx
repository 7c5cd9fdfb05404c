import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AddStudentsSheet} from '../../components/gettingStarted/AddStudentsSheet';
import {ChecklistCard} from '../../components/gettingStarted/ChecklistCard';
import {listSteps, type StepName} from '../../domain/gettingStarted/checklist';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import {useRefetchWhileFocused} from '../../hooks/useRefetchWhileFocused';
import type {AppNavigation} from '../../navigation/routes';
import {
  dismissChecklist,
  readChecklistPreference,
} from '../../store/gettingStarted/checklistVisibility';
import {useListImportsQuery} from '../../store/imports/importsApi';
import {useListUsersQuery} from '../../store/users/usersApi';

/** For admins only. Sends no request unless the checklist is shown. */
export function GettingStartedContainer() {
  const dispatch = useAppDispatch();
  const {data: settings} = useOfflineQuery('settings');
  const showsGettingStarted = settings?.shows_getting_started ?? false;
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    void dispatch(readChecklistPreference()).then(preference =>
      setIsShown(preference ?? showsGettingStarted),
    );
  }, [dispatch, showsGettingStarted]);

  function hideChecklist() {
    setIsShown(false);
    void dispatch(dismissChecklist());
  }

  return isShown && <ChecklistContainer onDismiss={hideChecklist} />;
}

function ChecklistContainer({onDismiss}: {onDismiss: () => void}) {
  const navigation = useNavigation<AppNavigation>();
  const {data: users} = useRefetchWhileFocused(useListUsersQuery());
  const {data: imports} = useRefetchWhileFocused(useListImportsQuery());
  const {data: students} = useOfflineQuery('students');
  const {data: settings} = useOfflineQuery('settings');
  const [isAddingStudents, setIsAddingStudents] = useState(false);

  // Without its data, as after an offline launch, a finished step would appear unfinished.
  if (!users || !imports || !students || !settings) {
    return null;
  }
  const stepActions: Record<StepName, () => void> = {
    teachers: () => navigation.navigate('InviteUser'),
    students: () => setIsAddingStudents(true),
    entries: () => navigation.navigate('Imports'),
    balances: () => navigation.navigate('Balances'),
  };
  return (
    <>
      <ChecklistCard
        steps={listSteps({users, students, imports, settings})}
        onOpenStep={name => stepActions[name]()}
        onDismiss={onDismiss}
      />
      {isAddingStudents && (
        <AddStudentsSheet
          onOpen={route => {
            setIsAddingStudents(false);
            navigation.navigate(route);
          }}
          onDismiss={() => setIsAddingStudents(false)}
        />
      )}
    </>
  );
}

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../feedback/ConfirmSheet';

/** Asks before any way of leaving the screen, including the back gesture, discards typed input. */
export function DiscardGuard({hasUnsavedInput}: {hasUnsavedInput: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  const closeSheet = () => setBlockedAction(null);
  return (
    <ConfirmSheet
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      secondaryAction={{label: t('discard.keepEditing'), onPress: closeSheet}}
      onConfirm={() => {
        closeSheet();
        navigation.dispatch(blockedAction);
      }}
      onDismiss={closeSheet}
    />
  );
}

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {DiscardSheet} from '../sheets/DiscardSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  onDiscard?: () => void;
}

/** Asks before any way of leaving the screen, including the back gesture, discards typed input. */
export function DiscardGuard({hasUnsavedInput, onDiscard}: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onKeepEditing={() => setBlockedAction(null)}
      />
    )
  );
}

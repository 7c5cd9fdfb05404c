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

/** Requires confirmation to remove the screen, including by the back gesture, while `hasUnsavedInput`. */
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

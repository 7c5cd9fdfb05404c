import {showFailureToast} from '../../components/feedback/toast';
import {useSessionActions} from '../../hooks/session/useSessionActions';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';

export function SettingsContainer() {
  const {signOut} = useSessionActions();
  return (
    <SettingsScreen onSignOut={() => void signOut().catch(showFailureToast)} />
  );
}

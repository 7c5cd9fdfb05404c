import {useNavigation} from '@react-navigation/native';
import type {ClosingReminderNoticeProps} from '../../components/closing/ClosingReminderNotice';
import {getClosingReminder} from '../../domain/closing/closing';
import {useToday} from '../../i18n/useToday';
import type {AppNavigation} from '../../navigation/routes';
import {useCurrentUser} from '../auth/useCurrentUser';
import {useOfflineQuery} from '../useOfflineQuery';

/** Returns null unless the user is an admin with a period to close. */
export function useClosingReminder(): ClosingReminderNoticeProps | null {
  const navigation = useNavigation<AppNavigation>();
  const {role} = useCurrentUser();
  const {data: settings} = useOfflineQuery('settings');
  const today = useToday();
  const reminder =
    role === 'admin' && settings ? getClosingReminder(settings, today) : null;
  return (
    reminder && {
      ...reminder,
      onPress: () =>
        navigation.navigate('CloseBooks', {through: reminder.through}),
    }
  );
}

import {useTranslation} from 'react-i18next';
import type {ClosingReminder} from '../../domain/closing/closing';
import {useFormatters} from '../../i18n/formatters';
import {Notice} from '../feedback/Notice';

export interface ClosingReminderNoticeProps extends ClosingReminder {
  onPress: () => void;
}

export function ClosingReminderNotice({
  reason,
  through,
  onPress,
}: ClosingReminderNoticeProps) {
  const {t} = useTranslation();
  const {formatDate, formatShortDate} = useFormatters();
  const textValues = {
    month: formatDate(through, 'month'),
    date: formatShortDate(through),
  };
  return (
    <Notice
      tone="info"
      icon={
        reason === 'reopened'
          ? 'lock-open-variant-outline'
          : 'book-lock-outline'
      }
      title={t(`closing.reminders.${reason}.title`, textValues)}
      detail={t(`closing.reminders.${reason}.detail`, textValues)}
      onPress={onPress}
    />
  );
}

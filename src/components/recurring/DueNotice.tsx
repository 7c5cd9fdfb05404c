import {useTranslation} from 'react-i18next';
import {Notice} from '../feedback/Notice';

interface DueNoticeProps {
  dueCount: number;
  onPress: () => void;
}

/** Renders nothing if `dueCount` is 0. */
export function DueNotice({dueCount, onPress}: DueNoticeProps) {
  const {t} = useTranslation();
  return (
    dueCount > 0 && (
      <Notice
        tone="info"
        icon="calendar-sync-outline"
        title={t('recurring.due', {count: dueCount})}
        onPress={onPress}
      />
    )
  );
}

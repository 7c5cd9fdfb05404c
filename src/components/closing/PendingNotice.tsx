import {useTranslation} from 'react-i18next';
import {Notice} from '../feedback/Notice';

export function PendingNotice({count}: {count: number}) {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={t('closing.pendingCount', {count})}
      detail={t('closing.pendingDetail', {count})}
    />
  );
}

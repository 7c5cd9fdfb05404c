import {useTranslation} from 'react-i18next';
import {Notice} from '../feedback/Notice';

export function UnresolvedNotice({count}: {count: number}) {
  const {t} = useTranslation();
  return count === 0 ? (
    <Notice
      tone="success"
      icon="check-circle-outline"
      title={t('closing.resolvedTitle')}
      detail={t('closing.resolvedDetail')}
    />
  ) : (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={t('closing.unresolvedCount', {count})}
      detail={t('closing.unresolvedDetail', {count})}
    />
  );
}

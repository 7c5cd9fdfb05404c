import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncBanner} from '../../components/outbox/SyncBanner';
import {showErrorToast} from '../../components/feedback/toast';
import {BannerLayout} from '../../components/feedback/BannerLayout';
import {useSyncNotices} from '../../hooks/outbox/useSyncNotices';
import {useSyncStatus} from '../../hooks/outbox/useSyncStatus';
import {useFormatters} from '../../i18n/formatters';

/** Reports the connection and the outbox on every signed-in screen. */
export function SyncContainer({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {
    isOnline,
    isRetrying,
    isSyncing,
    unsentCount,
    droppedCount,
    flushOutbox,
  } = useSyncStatus();

  // The Dashboard keeps a notice of each failure, so these toasts may be missed.
  useSyncNotices(notice => {
    if (notice.kind === 'conflict') {
      // A toast replaces the previous one, so it counts every dropped change.
      showErrorToast(
        t('droppedChange.toast', {count: droppedCount}),
        t('droppedChange.toastDetail'),
      );
      return;
    }
    const amount = formatMoney(
      notice.transaction.amount_minor,
      notice.transaction,
    );
    showErrorToast(t('sync.rejected', {amount}), t(`failures.${notice.code}`));
  });

  const banner =
    !isOnline || isRetrying ? (
      <SyncBanner
        isOnline={isOnline}
        unsentCount={unsentCount}
        isSyncing={isSyncing}
        onTryNow={() => void flushOutbox()}
      />
    ) : null;
  return <BannerLayout banner={banner}>{children}</BannerLayout>;
}

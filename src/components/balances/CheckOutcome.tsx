import {useTranslation} from 'react-i18next';
import type {BalanceCheckDetail} from '../../types/api.generated';
import {Notice} from '../feedback/Notice';
import {useBalanceTexts} from './balanceTexts';
import {
  SheetTransactions,
  type TransactionLinkProps,
} from './SheetTransactions';

interface CheckOutcomeProps extends TransactionLinkProps {
  check: BalanceCheckDetail;
  isPeriodClosed: boolean;
}

/** Says what has become of a check's difference. */
export function CheckOutcome({
  check,
  isPeriodClosed,
  ...linkProps
}: CheckOutcomeProps) {
  const {t} = useTranslation();
  const {describeDifference} = useBalanceTexts(check);
  const hasChanged = check.remaining_minor !== check.difference_minor;
  switch (check.difference_status) {
    case 'recorded':
      return (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('balanceChecks.recordedTitle')}
        />
      );
    case 'matched':
      return (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('balanceChecks.matchedTitle')}
          detail={
            hasChanged ? t('balanceChecks.matchedSinceDetail') : undefined
          }
        />
      );
    case 'pending':
      return (
        <>
          <Notice
            tone="warning"
            icon="clock-outline"
            title={t('balanceChecks.pendingTitle', {
              count: check.pending_count,
            })}
            detail={t('balanceChecks.pendingDetail')}
          />
          <SheetTransactions
            transactions={check.pending_transactions}
            {...linkProps}
          />
        </>
      );
    case 'unrecordable':
      return (
        <Notice
          tone="neutral"
          icon="history"
          title={t('balanceChecks.superseded')}
        />
      );
    case 'recordable':
      return (
        <>
          {hasChanged && (
            <Notice
              tone="warning"
              icon="information-outline"
              title={t('balanceChecks.remainingTitle', {
                result: describeDifference(check.remaining_minor),
              })}
            />
          )}
          {isPeriodClosed && (
            <Notice
              tone="neutral"
              icon="lock-outline"
              title={t('transfers.locked')}
              detail={t('balanceChecks.closedDetail')}
            />
          )}
        </>
      );
  }
}

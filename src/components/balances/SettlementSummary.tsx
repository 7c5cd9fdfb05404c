import {useTranslation} from 'react-i18next';
import {
  getExplainedMinor,
  getSettlementDirection,
} from '../../domain/balances/accountViews';
import {useFormatters} from '../../i18n/formatters';
import type {Settlement} from '../../types/api.generated';
import {useBalanceTexts} from './balanceTexts';
import {SummaryTable} from './SummaryTable';

interface SettlementSummaryProps {
  settlement: Settlement;
  onOpenPending: () => void;
}

export function SettlementSummary({
  settlement: {account, breakdown},
  onOpenPending,
}: SettlementSummaryProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {formatAmount, formatChange, formatMagnitude} =
    useBalanceTexts(account);
  const earlierPendingCount = account.pending_count - breakdown.pending_count;
  const explainedMinor = getExplainedMinor(account);
  return (
    <SummaryTable
      rows={[
        {
          label: breakdown.last_transfer_date
            ? t('settleUp.carried', {
                date: formatShortDate(breakdown.last_transfer_date),
              })
            : t('moneyAccounts.opening'),
          value: formatAmount(breakdown.carried_minor),
        },
        {
          label: t('settleUp.collected'),
          value: formatChange(breakdown.income_minor),
        },
        {
          label: t('settleUp.spent'),
          value: formatChange(-breakdown.expense_minor),
        },
        breakdown.pending_count > 0 && {
          label: t('settleUp.pending', {count: breakdown.pending_count}),
          value: formatChange(breakdown.pending_minor),
          onPress: onOpenPending,
        },
        earlierPendingCount > 0 && {
          label: t('settleUp.earlierPending', {count: earlierPendingCount}),
          value: t('settleUp.included'),
          onPress: onOpenPending,
        },
        explainedMinor > 0 && {
          label: t('settleUp.explained'),
          value: formatChange(explainedMinor),
        },
        {
          label:
            account.settlement_minor === 0
              ? t('settleUp.nothing')
              : t(`settleUp.${getSettlementDirection(account)}.total`),
          value: formatMagnitude(account.settlement_minor),
          isTotal: true,
        },
      ]}
    />
  );
}

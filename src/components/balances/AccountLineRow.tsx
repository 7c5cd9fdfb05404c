import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccountView} from '../../domain/balances/accountViews';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import type {
  AccountLine,
  BalanceCheck,
  Category,
  CategoryColor,
  Transaction,
  Transfer,
} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {useTransactionSubject} from '../students/studentNames';
import {CategoryAvatar} from '../transactions/CategoryAvatar';
import {StatusBadge} from '../transactions/StatusBadge';
import {BalanceRow} from './BalanceRow';
import {useBalanceTexts} from './balanceTexts';

interface LineRowProps {
  line: AccountLine;
  account: AccountView;
  category: Category | undefined;
  offersRecording: boolean;
  onPress: (() => void) | undefined;
}

export function AccountLineRow(props: LineRowProps) {
  const {transaction, transfer, check} = props.line;
  if (transaction) {
    return <TransactionLine {...props} transaction={transaction} />;
  }
  if (transfer) {
    return <TransferLine {...props} transfer={transfer} />;
  }
  return check ? (
    <CheckLine {...props} check={check} />
  ) : (
    <OpeningLine {...props} />
  );
}

function TransactionLine({
  line,
  account,
  category,
  transaction,
  onPress,
}: LineRowProps & {transaction: Transaction}) {
  const {t} = useTranslation();
  return (
    <BalanceRow
      avatar={<CategoryAvatar category={category} size={LIST_ROW_ICON_SIZE} />}
      title={useTransactionSubject(transaction) ?? category?.name ?? ''}
      subtitle={
        <LineDetail line={line} isWarning={transaction.status === 'pending'}>
          {transaction.status === 'pending'
            ? t('statuses.pending')
            : `#${transaction.number}`}
        </LineDetail>
      }
      figures={<LineFigures line={line} account={account} />}
      onPress={onPress}
    />
  );
}

function TransferLine({
  line,
  account,
  transfer,
  onPress,
}: LineRowProps & {transfer: Transfer}) {
  const {t} = useTranslation();
  return (
    <BalanceRow
      avatar={<LineIcon icon="swap-horizontal" color="gray" />}
      title={
        transfer.from_account_id === account.id
          ? t('accountLines.to', {name: transfer.to_account_name})
          : t('accountLines.from', {name: transfer.from_account_name})
      }
      subtitle={<LineDetail line={line}>{transfer.created_by_name}</LineDetail>}
      figures={
        transfer.deleted_at ? (
          <StatusBadge status="deleted" />
        ) : (
          <LineFigures line={line} account={account} />
        )
      }
      onPress={onPress}
    />
  );
}

function CheckLine({
  line,
  account,
  check,
  offersRecording,
  onPress,
}: LineRowProps & {check: BalanceCheck}) {
  const {t} = useTranslation();
  const {formatAmount, describeDifference} = useBalanceTexts(account);
  const hasDifference = check.difference_minor !== 0;
  return (
    <BalanceRow
      avatar={
        <LineIcon
          icon="scale-balance"
          color={hasDifference ? 'amber' : 'green'}
        />
      }
      title={t(`balanceChecks.line.${account.medium}`, {
        amount: formatAmount(check.actual_minor),
      })}
      subtitle={
        <LineDetail line={line} isWarning={hasDifference}>
          {describeDifference(check.difference_minor)}
        </LineDetail>
      }
      figures={
        offersRecording ? (
          <AppText variant="control" color="primary">
            {t('balanceChecks.record')}
          </AppText>
        ) : (
          check.transaction_id !== null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('balanceChecks.recorded')}
            </AppText>
          )
        )
      }
      onPress={onPress}
    />
  );
}

function OpeningLine({line, account}: LineRowProps) {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  return (
    <BalanceRow
      avatar={<LineIcon icon="flag-outline" color="indigo" />}
      title={t('moneyAccounts.opening')}
      subtitle={formatDate(line.date, 'dayMonth')}
      figures={
        <AppText variant="bodyStrong" isTabular>
          {formatMoney(line.balance_minor, account)}
        </AppText>
      }
    />
  );
}

function LineIcon({icon, color}: {icon: IconName; color: CategoryColor}) {
  return (
    <IconCircle
      icon={icon}
      tint={useAppTheme().tints[color]}
      size={LIST_ROW_ICON_SIZE}
    />
  );
}

function LineDetail({
  line,
  isWarning,
  children,
}: {
  line: AccountLine;
  isWarning?: boolean;
  children: ReactNode;
}) {
  const {tones} = useAppTheme();
  const {formatDate} = useFormatters();
  return (
    <>
      {`${formatDate(line.date, 'dayMonth')} · `}
      {isWarning ? (
        <AppText variant="label" style={{color: tones.warning.foreground}}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </>
  );
}

function LineFigures({line, account}: Pick<LineRowProps, 'line' | 'account'>) {
  const {formatAmount, formatChange} = useBalanceTexts(account);
  return (
    <>
      <AppText variant="bodyStrong" color={line.transaction?.type} isTabular>
        {formatChange(line.amount_minor)}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" isTabular>
        {formatAmount(line.balance_minor)}
      </AppText>
    </>
  );
}

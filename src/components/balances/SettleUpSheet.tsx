import {useState} from 'react';
import {useForm, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatAmountInput} from '../../domain/amountText';
import {
  getSettlementDirection,
  type AccountView,
} from '../../domain/balances/accountViews';
import {
  hasSettlementChanged,
  listSettlementAccounts,
  type SettlementInput,
} from '../../domain/balances/settlement';
import {parseBalanceText} from '../../domain/balances/setup';
import type {QueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {MoneyAccount, Settlement} from '../../types/api.generated';
import {Notice} from '../feedback/Notice';
import {QueryPlaceholder} from '../feedback/QueryPlaceholder';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {FieldLabel} from '../forms/FieldText';
import {useBalanceTexts} from './balanceTexts';
import {
  FormSheet,
  useDiscardConfirmation,
  type SheetSubmissionProps,
} from '../sheets/FormSheet';
import {SettlementFields, type SettlementFormValues} from './SettlementFields';
import {SettlementSummary} from './SettlementSummary';
import {
  SheetTransactions,
  type TransactionLinkProps,
} from './SheetTransactions';

interface SettleUpSheetProps
  extends SheetSubmissionProps<SettlementInput>, TransactionLinkProps {
  /** The user's account as it was listed, until `query` has loaded. */
  listedAccount: MoneyAccount;
  accounts: AccountView[];
  query: QueryState<Settlement>;
  /** Keeps the typed input while another screen is open. */
  isHidden: boolean;
  onOpenPending: () => void;
  onDismiss: () => void;
}

/** Keeps the figures that it first loaded, until the user asks to see changed ones. */
export function SettleUpSheet({
  listedAccount,
  accounts,
  query,
  isHidden,
  failure,
  isSubmitting,
  onSubmit,
  onOpenPending,
  onDismiss,
  ...linkProps
}: SettleUpSheetProps) {
  const {t} = useTranslation();
  const latest = query.data;
  const [settlement, setSettlement] = useState(latest);
  const isOutdated =
    !!latest &&
    !!settlement &&
    hasSettlementChanged(settlement.account, latest.account);
  if (latest && latest !== settlement && !isOutdated) {
    setSettlement(latest);
  }

  const account = settlement?.account ?? listedAccount;
  const format = useFormatters().getAmountFormat(account);
  const schoolAccounts = listSettlementAccounts(accounts, account);
  const {control, handleSubmit} = useForm<SettlementFormValues>({
    values: {
      amountText: formatAmountInput(Math.abs(account.settlement_minor), format),
      schoolAccountId: schoolAccounts[0]?.id ?? '',
    },
    resetOptions: {keepDirtyValues: true},
  });
  const hasTypedAmount =
    useFormState({control}).dirtyFields.amountText === true;
  const {confirmLeaving, discardSheet} = useDiscardConfirmation(hasTypedAmount);

  // After a lost response, the change may be this sheet's own transfer, which a retry reports.
  const mayBeOwnChange =
    isSubmitting || (failure !== null && !failure.conflict);
  const changed = isOutdated && !mayBeOwnChange ? latest : undefined;
  // The refetch after this conflict shows `ChangeNotice`, which also has the amounts.
  const isConflictExplained =
    failure?.conflict?.field === 'held_minor' && query.failure === null;
  const canSettle = settlement !== undefined && account.settlement_minor !== 0;
  const submitForm = handleSubmit(({amountText, schoolAccountId}) =>
    onSubmit({
      account,
      schoolAccountId,
      amountMinor: parseBalanceText(amountText, format),
    }),
  );

  function getAction() {
    if (changed) {
      return {
        label: t('settleUp.review'),
        onPress: () => setSettlement(changed),
      };
    }
    return canSettle
      ? {label: t('settleUp.confirm'), onPress: () => void submitForm()}
      : undefined;
  }

  if (isHidden) {
    return null;
  }
  return (
    <>
      <FormSheet
        title={t(`settleUp.${getSettlementDirection(account)}.title`, {
          name: account.name,
        })}
        action={getAction()}
        notice={
          changed && <ChangeNotice previous={account} current={changed} />
        }
        hasUnsavedInput={hasTypedAmount}
        failure={isConflictExplained ? null : failure}
        isSubmitting={isSubmitting}
        onDismiss={onDismiss}>
        {settlement ? (
          <SettlementSummary
            settlement={settlement}
            onOpenPending={() => confirmLeaving(onOpenPending)}
          />
        ) : (
          <QueryPlaceholder
            query={query}
            offlineMessage={t('balances.offline')}
            skeletonRowCount={4}
          />
        )}
        {!!settlement?.unresolved_transactions.length && (
          <>
            <FieldLabel text={t('settleUp.unresolvedTitle')} />
            <SheetTransactions
              transactions={settlement.unresolved_transactions}
              {...linkProps}
            />
          </>
        )}
        {canSettle && (
          <SettlementFields
            control={control}
            account={account}
            schoolAccounts={schoolAccounts}
          />
        )}
      </FormSheet>
      {discardSheet}
    </>
  );
}

function ChangeNotice({
  previous,
  current,
}: {
  previous: MoneyAccount;
  current: Settlement;
}) {
  const {t} = useTranslation();
  const {formatMagnitude} = useBalanceTexts(previous);
  const title = t('conflicts.fields.held_minor', {
    name: current.changed_by_name ?? t('conflicts.unknownName'),
  });
  useAnnouncement(title);
  return (
    <Notice
      tone="warning"
      icon="account-edit-outline"
      title={title}
      detail={t(`settleUp.${getSettlementDirection(current.account)}.changed`, {
        previous: formatMagnitude(previous.settlement_minor),
        current: formatMagnitude(current.account.settlement_minor),
      })}
    />
  );
}

import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ClosingReminderNotice,
  type ClosingReminderNoticeProps,
} from '../../components/closing/ClosingReminderNotice';
import {IconButton} from '../../components/common/IconButton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Section} from '../../components/layout/Section';
import {StackHeader} from '../../components/layout/StackHeader';
import {useStudentNames} from '../../components/students/studentNames';
import {ActionMenuSheet} from '../../components/transactionDetail/ActionMenuSheet';
import {DetailFields} from '../../components/transactionDetail/DetailFields';
import {DetailFooter} from '../../components/transactionDetail/DetailFooter';
import {DetailHeader} from '../../components/transactionDetail/DetailHeader';
import {DetailNotices} from '../../components/transactionDetail/DetailNotices';
import {History} from '../../components/transactionDetail/History';
import {MissingHistory} from '../../components/transactionDetail/MissingHistory';
import {formatTransactionTitle} from '../../components/transactionDetail/transactionTitle';
import type {DelayCause} from '../../domain/outbox/syncNotice';
import type {
  DetailAction,
  DetailActions,
} from '../../domain/transactionDetail/detailActions';
import type {ApiFailure} from '../../domain/failure';
import type {RowContext} from '../../domain/transactions/rowContext';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../domain/transactions/transactionView';

/** A longer description moves from the header to the fields. */
const MAX_HEADER_DESCRIPTION_LENGTH = 80;

interface TransactionDetailScreenProps {
  transaction: TransactionDetailView;
  /** The failure of the last request for the transaction. */
  failure: ApiFailure | null;
  actions: DetailActions;
  rowContext: RowContext;
  closedThroughDate: string | null;
  isOnline: boolean;
  delayCause: DelayCause | null;
  closingReminder: ClosingReminderNoticeProps | null;
  droppedChanges: ReactNode;
  allocationList: ReactNode;
  shareReceiptButton: ReactNode;
  attachmentGrid: ReactNode;
  onAction: (action: DetailAction) => void;
  onOpenTransaction: (reference: TransactionReference) => void;
  onRefresh: () => Promise<void>;
  onBack: () => void;
}

export function TransactionDetailScreen({
  transaction,
  failure,
  actions,
  rowContext,
  closedThroughDate,
  isOnline,
  delayCause,
  closingReminder,
  droppedChanges,
  allocationList,
  shareReceiptButton,
  attachmentGrid,
  onAction,
  onOpenTransaction,
  onRefresh,
  onBack,
}: TransactionDetailScreenProps) {
  const {t} = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {description, status_events: events} = transaction;
  const studentNames = useStudentNames(transaction.allocations);
  const categoryName = rowContext.categoriesById.get(
    transaction.category_id,
  )?.name;
  const isDescriptionLong =
    (description?.length ?? 0) > MAX_HEADER_DESCRIPTION_LENGTH;
  const isPeriodClosed = isInClosedPeriod(transaction.date, closedThroughDate);
  const offersClosing =
    closingReminder?.reason === 'reopened' &&
    transaction.status === 'approved' &&
    !isPeriodClosed &&
    transaction.date <= closingReminder.through;
  const withdrawLink = {
    label: t('transactionDetail.actions.withdraw'),
    onPress: () => onAction('withdraw'),
  };

  function selectMenuAction(action: DetailAction) {
    setIsMenuOpen(false);
    onAction(action);
  }

  return (
    <Screen>
      <StackHeader
        title={formatTransactionTitle(transaction)}
        onBack={onBack}
        action={
          <IconButton
            icon="dots-horizontal"
            label={t('transactionDetail.moreActions')}
            color="onHeader"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <ScrollContent
        gap={12}
        onRefresh={onRefresh}
        header={
          <DetailHeader
            transaction={transaction}
            subtitle={
              description && !isDescriptionLong
                ? description
                : (studentNames ?? categoryName)
            }
            isPeriodClosed={isPeriodClosed}
          />
        }>
        {droppedChanges}
        {offersClosing && <ClosingReminderNotice {...closingReminder} />}
        <DetailNotices
          transaction={transaction}
          closedThroughDate={closedThroughDate}
          delayCause={delayCause}
          onOpenTransaction={onOpenTransaction}
        />
        {allocationList}
        <DetailFields
          transaction={transaction}
          rowContext={rowContext}
          showsDescription={isDescriptionLong}
        />
        {shareReceiptButton}
        {transaction.attachments.length > 0 && (
          <Section
            title={t('transactionDetail.receipts', {
              count: transaction.attachments.length,
            })}>
            {attachmentGrid}
          </Section>
        )}
        {events.length > 0 && (
          <History
            transaction={transaction}
            rowContext={rowContext}
            link={actions.menu.includes('withdraw') ? withdrawLink : undefined}
          />
        )}
        {!transaction.is_complete && (
          <MissingHistory failure={failure} onRetry={() => void onRefresh()} />
        )}
      </ScrollContent>
      <DetailFooter
        actions={actions.footer}
        isOnline={isOnline}
        isPeriodClosed={isPeriodClosed}
        onAction={onAction}
      />
      {isMenuOpen && (
        <ActionMenuSheet
          actions={actions.menu}
          onSelect={selectMenuAction}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

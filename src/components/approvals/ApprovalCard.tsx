import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RowContext} from '../../domain/transactions/rowContext';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import type {TransactionReference} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import type {
  Attachment,
  PendingTransaction,
  ReviewDecision,
} from '../../types/api.generated';
import {radii, sizes, spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Touchable, type TouchableProps} from '../common/Touchable';
import {useTransactionSubject} from '../students/studentNames';
import {TransactionSummary} from '../transactions/TransactionSummary';
import {ApprovalWarnings} from './ApprovalWarnings';
import {SelectionIndicator} from './bulk/SelectionIndicator';
import {DecisionButtons, DECISIONS} from './DecisionButtons';
import {ReceiptButton} from './ReceiptButton';
import {SwipeToReview} from './SwipeToReview';

/** The horizontal offset of a `TransactionSummary`'s text. */
const TEXT_OFFSET = 52;
const BORDER_WIDTH = 1.5;
const PADDING = spacing.cardPadding - BORDER_WIDTH;

/** Keep the callbacks' identities stable, so that unchanged cards skip rendering. */
export interface SharedApprovalCardProps {
  rowContext: RowContext;
  closedThroughDate: string | null;
  renderThumbnail: (attachment: Attachment) => ReactNode;
  onOpenAttachments: (attachments: Attachment[]) => void;
  onOpenTransaction: (reference: TransactionReference) => void;
  onReview: (transaction: PendingTransaction, decision: ReviewDecision) => void;
  onToggleSelected: (transaction: PendingTransaction) => void;
}

interface ApprovalCardProps extends SharedApprovalCardProps {
  transaction: PendingTransaction;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

export const ApprovalCard = memo(function ApprovalCard({
  transaction,
  isSelected,
  rowContext,
  closedThroughDate,
  renderThumbnail,
  onOpenAttachments,
  onOpenTransaction,
  onReview,
  onToggleSelected,
}: ApprovalCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMoney, formatRelativeDate} = useFormatters();
  const isSelecting = isSelected !== undefined;
  const category = rowContext.categoriesById.get(transaction.category_id);
  const date = formatRelativeDate(transaction.date);
  const transactionSubject = useTransactionSubject(transaction);
  const subject = transactionSubject ?? category?.name;
  const {attachments, possible_duplicate: duplicate} = transaction;
  const [firstAttachment] = attachments;
  const isClosed = isInClosedPeriod(transaction.date, closedThroughDate);
  const detail =
    transaction.type === 'expense' && !firstAttachment
      ? t('approvals.noReceipt')
      : rowContext.paymentMethodsById.get(transaction.payment_method_id)?.name;
  const startReview = (decision: ReviewDecision) =>
    onReview(transaction, decision);
  const toggleSelected = () => onToggleSelected(transaction);

  const accessibilityLabel = [
    transactionSubject,
    category?.name,
    `${t(`types.${transaction.type}`)} ${formatMoney(transaction.amount_minor, transaction)}`,
    transaction.created_by_name,
    date,
  ]
    .filter(Boolean)
    .join(', ');
  const modeProps: Partial<TouchableProps> = isSelecting
    ? {role: 'checkbox', 'aria-checked': isSelected, onPress: toggleSelected}
    : {
        onPress: () => onOpenTransaction(transaction),
        onLongPress: toggleSelected,
        accessibilityActions: DECISIONS.map(name => ({
          name,
          label: t(`approvals.${name}`),
        })),
        onAccessibilityAction: ({nativeEvent: {actionName}}) => {
          if (actionName === 'approve' || actionName === 'reject') {
            startReview(actionName);
          }
        },
      };

  return (
    <SwipeToReview isEnabled={!isSelecting} onCommit={startReview}>
      {isSwiping => (
        <Card
          testID="approval-card"
          style={[styles.card, isSelected && styles.selectedCard]}>
          {/* The touch target is a sibling of the content, so that the card's buttons are not nested in another control. */}
          <Touchable
            aria-label={accessibilityLabel}
            disabled={isSwiping}
            style={styles.surface}
            {...modeProps}>
            {null}
          </Touchable>
          <View aria-hidden style={styles.summary}>
            <TransactionSummary
              transaction={transaction}
              category={category}
              leading={
                isSelecting ? (
                  <SelectionIndicator isSelected={isSelected} />
                ) : undefined
              }
              detail={detail}
            />
          </View>
          {(duplicate !== null || isClosed) && (
            <View style={styles.indented}>
              <ApprovalWarnings
                duplicate={duplicate}
                isClosed={isClosed}
                onOpenTransaction={onOpenTransaction}
              />
            </View>
          )}
          <View style={styles.footer}>
            <View style={[styles.origin, !firstAttachment && styles.indented]}>
              {firstAttachment && (
                <ReceiptButton
                  subject={subject}
                  attachmentCount={attachments.length}
                  isDisabled={isSwiping}
                  onPress={() => onOpenAttachments(attachments)}>
                  {renderThumbnail(firstAttachment)}
                </ReceiptButton>
              )}
              <View aria-hidden style={styles.byline}>
                <AppText variant="caption" color="onSurfaceVariant">
                  {transaction.created_by_name}
                </AppText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {date}
                </AppText>
              </View>
            </View>
            {!isSelecting && (
              <DecisionButtons subject={subject} onDecide={startReview} />
            )}
          </View>
        </Card>
      )}
    </SwipeToReview>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: 6,
    padding: PADDING,
    paddingBottom: 8,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  selectedCard: {borderColor: colors.primary},
  surface: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card - BORDER_WIDTH,
  },
  summary: {pointerEvents: 'none'},
  footer: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    justifyContent: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    pointerEvents: 'box-none',
  },
  indented: {marginStart: TEXT_OFFSET, pointerEvents: 'box-none'},
  origin: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'box-none',
  },
  byline: {flexShrink: 1, pointerEvents: 'none'},
}));

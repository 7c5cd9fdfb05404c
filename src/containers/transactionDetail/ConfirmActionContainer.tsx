import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NoteSheet} from '../../components/sheets/NoteSheet';
import {AppText} from '../../components/common/AppText';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {showInfoToast, showSuccessToast} from '../../components/feedback/toast';
import {
  ACTION_APPEARANCES,
  isDestructiveAction,
} from '../../components/transactionDetail/actionAppearance';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useSubmission} from '../../hooks/useSubmission';
import {
  deleteTransaction,
  discardChanges,
  submitTransaction,
  waitForOutcome,
  withdrawTransaction,
} from '../../store/outbox/transactionWrites';
import {SheetSummaryContainer} from '../approvals/SheetSummaryContainer';

export type ConfirmedAction =
  'save' | 'withdraw' | 'delete' | 'discard' | 'discard_changes';

interface ConfirmActionContainerProps {
  transaction: TransactionView;
  action: ConfirmedAction;
  onClose: () => void;
}

/** Asks for confirmation of `action`, performs it and reports the result. */
export function ConfirmActionContainer({
  transaction: latestTransaction,
  action,
  onClose,
}: ConfirmActionContainerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const dispatch = useAppDispatch();
  const {submitRequest, isSubmitting, failure} = useSubmission();
  // The write expects what the user saw, not a live update that arrives behind this sheet.
  const [transaction] = useState(latestTransaction);

  async function writeChange(deletionReason: string | undefined) {
    switch (action) {
      case 'save':
        return dispatch(submitTransaction(transaction));
      case 'withdraw':
        return dispatch(withdrawTransaction(transaction));
      case 'discard_changes':
        return dispatch(discardChanges(transaction));
      case 'delete':
      case 'discard':
        await dispatch(deleteTransaction(transaction, deletionReason));
        navigation.goBack();
    }
  }

  async function reportOutcome() {
    const outcome = await dispatch(waitForOutcome(transaction));
    if (outcome === 'sent') {
      showSuccessToast(t(`transactionDetail.confirmations.${action}.done`));
    } else if (outcome === 'queued') {
      showInfoToast(
        t(`transactionDetail.confirmations.${action}.queued`),
        t('transactionDetail.queuedToastDetail'),
      );
    }
  }

  async function performAction(deletionReason?: string) {
    await writeChange(deletionReason);
    onClose();
    await reportOutcome();
  }

  const sheetProps = {
    title: t(`transactionDetail.confirmations.${action}.title`),
    confirmLabel: t(`transactionDetail.actions.${action}`),
    isDestructive: isDestructiveAction(action),
    onDismiss: onClose,
  };
  if (action === 'delete' && role === 'admin') {
    return (
      <NoteSheet
        {...sheetProps}
        noteLabel={t('transactionDetail.adminDeletion.reasonLabel')}
        notePlaceholder={t('transactionDetail.adminDeletion.reasonPlaceholder')}
        failure={failure}
        isSubmitting={isSubmitting}
        onConfirm={reason => submitRequest(() => performAction(reason))}>
        <SheetSummaryContainer transaction={transaction} />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('transactionDetail.adminDeletion.message')}
        </AppText>
      </NoteSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={ACTION_APPEARANCES[action].icon}
      message={t(`transactionDetail.confirmations.${action}.message`)}
      isLoading={isSubmitting}
      failure={failure}
      onConfirm={() => submitRequest(() => performAction())}
    />
  );
}

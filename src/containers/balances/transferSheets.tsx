import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MoveMoneySheet,
  type TransferInput,
} from '../../components/balances/MoveMoneySheet';
import {TransferSheet} from '../../components/balances/TransferSheet';
import {showSuccessToast} from '../../components/feedback/toast';
import type {Balances} from '../../domain/balances/accountViews';
import {isInClosedPeriod} from '../../domain/transactions/transactionActions';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useSheetSubmission} from '../../hooks/balances/useSheetSubmission';
import {usePlatform} from '../../hooks/usePlatform';
import {useFormatters, type Formatters} from '../../i18n/formatters';
import {
  useCreateTransferMutation,
  useDeleteTransferMutation,
} from '../../store/balances/balancesApi';
import type {Transfer} from '../../types/api.generated';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

interface SheetProps {
  balances: Balances;
  onDismiss: () => void;
}

function getTextValues(transfer: Transfer, {formatMoney}: Formatters) {
  return {
    amount: formatMoney(transfer.amount_minor, transfer),
    from: transfer.from_account_name,
    to: transfer.to_account_name,
  };
}

export function MoveMoneyContainer(props: SheetProps & {sourceId?: string}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {DatePicker} = usePlatform();
  const [createTransfer] = useCreateTransferMutation();
  const submission = useSheetSubmission<TransferInput>(
    async (input, clientId) => {
      const transfer = await createTransfer({
        ...input,
        client_id: clientId,
      }).unwrap();
      const textValues = getTextValues(transfer, formatters);
      showSuccessToast(
        t('transfers.saved', textValues),
        t('transfers.route', textValues),
      );
      props.onDismiss();
    },
  );
  return <MoveMoneySheet {...props} {...submission} DatePicker={DatePicker} />;
}

export function TransferContainer({
  transfer,
  balances,
  onDismiss,
}: SheetProps & {transfer: Transfer}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {role} = useCurrentUser();
  const [deleteTransfer] = useDeleteTransferMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return isConfirmingDeletion ? (
    <ConfirmRequestSheet
      icon="trash-can-outline"
      title={t('transfers.deleteTitle')}
      message={t(
        'transfers.deleteMessage',
        getTextValues(transfer, formatters),
      )}
      confirmLabel={t('transfers.deleteConfirm')}
      isDestructive
      sendRequest={() => deleteTransfer(transfer.id).unwrap()}
      successMessage={t('transfers.deleted')}
      onDismiss={onDismiss}
    />
  ) : (
    <TransferSheet
      transfer={transfer}
      isAdmin={role === 'admin'}
      isPeriodClosed={isInClosedPeriod(
        transfer.date,
        balances.settings.closed_through_date,
      )}
      onDelete={() => setIsConfirmingDeletion(true)}
      onDismiss={onDismiss}
    />
  );
}

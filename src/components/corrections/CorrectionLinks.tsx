import {useTranslation} from 'react-i18next';
import type {
  TransactionDetailView,
  TransactionReference,
} from '../../domain/transactions/transactionView';
import {Notice} from '../feedback/Notice';

interface CorrectionLinksProps {
  transaction: TransactionDetailView;
  onOpenTransaction: (reference: TransactionReference) => void;
}

/** Links `transaction` to its replacement and to its original, if it has them. */
export function CorrectionLinks({
  transaction,
  onOpenTransaction,
}: CorrectionLinksProps) {
  const {t} = useTranslation();
  const {replaces: original, replaced_by: replacement} = transaction;
  const deletion = transaction.status_events.at(-1);
  return (
    <>
      {replacement && deletion && (
        <Notice
          tone="warning"
          icon="file-replace-outline"
          title={t('corrections.replacedBy', {
            name: deletion.actor_name,
            number: replacement.number,
          })}
          detail={deletion.note ?? undefined}
          onPress={() => onOpenTransaction(replacement)}
        />
      )}
      {original && (
        <Notice
          tone="info"
          icon="file-replace-outline"
          title={t('corrections.replaces', {number: original.number})}
          onPress={() => onOpenTransaction(original)}
        />
      )}
    </>
  );
}

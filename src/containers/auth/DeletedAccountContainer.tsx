import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findReferences,
  type DeletedAccount,
  type UnsentChange,
} from '../../domain/auth/deletedAccount';
import {useAppDispatch} from '../../hooks/useAppStore';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';
import {useFormatters} from '../../i18n/formatters';
import {DeletedAccountScreen} from '../../screens/auth/DeletedAccountScreen';
import {
  removeDeletedAccount,
  shareUnsentFiles,
} from '../../store/auth/deletedAccounts';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

export function DeletedAccountContainer({account}: {account: DeletedAccount}) {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const {shareSheet} = usePlatform();
  const dispatch = useAppDispatch();
  const {submitRequest, failure} = useSubmission();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const {unsentChanges} = account;
  const removeAccount = () => dispatch(removeDeletedAccount(account.userId));

  function formatChange(change: UnsentChange) {
    const {transaction} = change;
    const {category, paymentMethod} = findReferences(change, account);
    return [
      formatDate(transaction.date, 'dayMonthYear'),
      t(`types.${transaction.type}`),
      formatMoney(transaction.amount_minor, transaction),
      category?.name,
      paymentMethod?.name,
      transaction.description,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function shareChanges() {
    const name = unsentChanges[0]?.transaction.created_by_name;
    const heading = t('deletedAccount.shareHeading', {name});
    return shareSheet.shareText(
      [heading, ...unsentChanges.map(formatChange)].join('\n'),
    );
  }

  return (
    <>
      <DeletedAccountScreen
        account={account}
        failure={failure}
        onShare={() => submitRequest(shareChanges)}
        onShareReceipts={change =>
          submitRequest(() => dispatch(shareUnsentFiles(change)))
        }
        onRemove={() => setIsConfirmingRemoval(true)}
        onClose={() => submitRequest(removeAccount)}
      />
      {isConfirmingRemoval && (
        <ConfirmRequestSheet
          icon="trash-can-outline"
          title={t('deletedAccount.removeTitle', {count: unsentChanges.length})}
          message={t('deletedAccount.removeMessage')}
          confirmLabel={t('deletedAccount.removeConfirm')}
          isDestructive
          sendRequest={removeAccount}
          onDismiss={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

import {useTranslation} from 'react-i18next';
import type {CurrencyUnit} from '../../domain/money';
import type {UnsubmittedPaymentView} from '../../domain/students/unsubmittedPayment';
import {useFormatters} from '../../i18n/formatters';
import {ConfirmSheet} from '../sheets/ConfirmSheet';

export interface UnsubmittedPaymentSheetProps {
  studentName: string;
  payment: UnsubmittedPaymentView;
  currencyUnit: CurrencyUnit;
  onOpen: () => void;
  onStartNew: () => void;
  onDismiss: () => void;
}

export function UnsubmittedPaymentSheet({
  studentName,
  payment,
  currencyUnit,
  onOpen,
  onStartNew,
  onDismiss,
}: UnsubmittedPaymentSheetProps) {
  const {t} = useTranslation();
  const amount = useFormatters().formatMoney(
    payment.amount_minor,
    currencyUnit,
  );
  return (
    <ConfirmSheet
      icon="file-document-edit-outline"
      title={t('unsubmittedEntry.title', {name: studentName})}
      message={`${t(`unsubmittedEntry.messages.${payment.status}`, {amount})} ${t('unsubmittedEntry.helperText')}`}
      confirmLabel={t('unsubmittedEntry.open')}
      secondaryAction={{
        label: t('unsubmittedEntry.startNew'),
        onPress: onStartNew,
      }}
      onConfirm={onOpen}
      onDismiss={onDismiss}
    />
  );
}

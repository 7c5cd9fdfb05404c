import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';
import type {Transfer} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Notice} from '../feedback/Notice';
import {LabeledField} from '../forms/LabeledField';
import {ButtonRow} from '../layout/ButtonRow';
import {BottomSheet} from '../sheets/BottomSheet';
import {SummaryTable} from './SummaryTable';

interface TransferSheetProps {
  transfer: Transfer;
  isAdmin: boolean;
  isPeriodClosed: boolean;
  onDelete: () => void;
  onDismiss: () => void;
}

export function TransferSheet({
  transfer,
  isAdmin,
  isPeriodClosed,
  onDelete,
  onDismiss,
}: TransferSheetProps) {
  const {t} = useTranslation();
  const {formatDate, formatMoney, formatTimestamp} = useFormatters();
  const mayDelete = isAdmin && transfer.deleted_at === null;
  return (
    <BottomSheet
      title={t('transfers.detailTitle')}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          {mayDelete && !isPeriodClosed && (
            <Button
              label={t('transfers.delete')}
              variant="dangerOutlined"
              onPress={onDelete}
            />
          )}
          <Button
            label={t('common.close')}
            variant="outlined"
            onPress={onDismiss}
          />
        </ButtonRow>
      }>
      {transfer.deleted_at !== null && (
        <Notice
          tone="neutral"
          icon="trash-can-outline"
          title={t('transfers.deletedBy', {name: transfer.deleted_by_name})}
          detail={t('transfers.deletedDetail', {
            time: formatTimestamp(transfer.deleted_at),
          })}
        />
      )}
      <SummaryTable
        rows={[
          {label: t('transfers.from'), value: transfer.from_account_name},
          {label: t('transfers.to'), value: transfer.to_account_name},
          {
            label: t('transfers.date'),
            value: formatDate(transfer.date, 'full'),
          },
          {label: t('transfers.recordedBy'), value: transfer.created_by_name},
          {
            label: t('transfers.amount'),
            value: formatMoney(transfer.amount_minor, transfer),
            isTotal: true,
          },
        ]}
      />
      {transfer.note !== null && (
        <LabeledField label={t('transfers.note')}>
          <AppText>{transfer.note}</AppText>
        </LabeledField>
      )}
      {mayDelete && isPeriodClosed && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          title={t('transfers.locked')}
        />
      )}
    </BottomSheet>
  );
}

import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  findReferences,
  type OutboxReferences,
  type UnsentChange,
} from '../../domain/auth/deletedAccount';
import {useFormatters} from '../../i18n/formatters';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {TransactionSummary} from '../transactions/TransactionSummary';

interface UnsentChangeCardProps {
  change: UnsentChange;
  references: OutboxReferences;
  onShareReceipts: () => void;
}

export function UnsentChangeCard({
  change,
  references,
  onShareReceipts,
}: UnsentChangeCardProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const count = change.addedAttachments.length;
  return (
    <Card style={styles.card}>
      <TransactionSummary
        transaction={change.transaction}
        category={findReferences(change, references).category}
        detail={formatShortDate(change.transaction.date)}
      />
      {count > 0 && (
        <Button
          label={t('deletedAccount.shareReceipts', {count})}
          icon="paperclip"
          variant="outlined"
          isSmall
          onPress={onShareReceipts}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 12}});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../i18n/formatters';
import type {Category, RecurringTransaction} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {TouchableCard} from '../common/Card';
import {TransactionSummary} from '../transactions/TransactionSummary';

interface RecurringCardProps {
  record: RecurringTransaction;
  category: Category | undefined;
  onPress: () => void;
}

export function RecurringCard({record, category, onPress}: RecurringCardProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {next_due_date: nextDate, unavailable_value: blocker} = record;
  return (
    <TouchableCard onPress={onPress}>
      <TransactionSummary
        transaction={record}
        category={category}
        detail={t(`frequencies.${record.frequency}`)}
        badge={
          <AppText variant="caption" color="onSurfaceVariant">
            {nextDate
              ? t('recurring.next', {date: formatShortDate(nextDate)})
              : t('recurring.ended')}
          </AppText>
        }
      />
      {blocker && (
        <View style={styles.blocker}>
          <Badge tone="warning" label={t(`recurring.blockers.${blocker}`)} />
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  blocker: {alignItems: 'flex-start', marginTop: 8, marginStart: 52},
});

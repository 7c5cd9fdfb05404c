import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TransactionView} from '../../domain/transactions/transactionView';
import {useFormatters} from '../../i18n/formatters';
import {radii} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {LargeFigure} from '../common/LargeFigure';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {useChangeAnnouncement} from '../feedback/useAnnouncement';
import {StackHeaderExtension} from '../layout/StackHeader';
import {StatusBadge} from '../transactions/StatusBadge';

interface DetailHeaderProps {
  transaction: TransactionView;
  subtitle: string | undefined;
  isPeriodClosed: boolean;
}

export function DetailHeader({
  transaction,
  subtitle,
  isPeriodClosed,
}: DetailHeaderProps) {
  const {t} = useTranslation();
  const {formatTransactionAmount} = useFormatters();
  useChangeAnnouncement(t(`statuses.${transaction.display_status}`));
  return (
    <StackHeaderExtension>
      <View testID="transaction-header">
        <LargeFigure
          text={formatTransactionAmount(transaction)}
          variant="hero"
          isCentered
        />
        <AppText color="onHeader" isCentered>
          {subtitle}
        </AppText>
        <View style={styles.badges}>
          <StatusBadge status={transaction.display_status} />
          {transaction.import_id !== undefined && (
            <Badge label={t('imports.badge')} tone="neutral" />
          )}
          {isPeriodClosed && (
            <Badge
              label={t('transactionDetail.closedPeriodBadge')}
              tone="neutral"
            />
          )}
        </View>
      </View>
    </StackHeaderExtension>
  );
}

export function DetailHeaderSkeleton() {
  return (
    <StackHeaderExtension>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={170} height={40} radius={radii.card} isOnHeader />
        <SkeletonBlock width={120} isOnHeader />
        <SkeletonBlock width={64} height={20} radius={radii.pill} isOnHeader />
      </Skeleton>
    </StackHeaderExtension>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: 10,
  },
  skeleton: {alignItems: 'center', gap: 13, paddingTop: 8},
});

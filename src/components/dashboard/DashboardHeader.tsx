import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DashboardView} from '../../domain/transactions/transactionLists';
import {useFormatters} from '../../i18n/formatters';
import {useToday} from '../../i18n/useToday';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {HeaderLink} from '../layout/HeaderCard';
import {TabHeader} from '../layout/TabHeader';
import {MonthSummaryCard, MonthSummarySkeleton} from './MonthSummaryCard';

interface DashboardHeaderProps {
  dashboard: DashboardView | undefined;
  isLoading: boolean;
  isAdmin: boolean;
  schoolName: string | undefined;
  onOpenPending: () => void;
}

export function DashboardHeader({
  dashboard,
  isLoading,
  isAdmin,
  schoolName,
  onOpenPending,
}: DashboardHeaderProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {formatDate} = useFormatters();
  const today = useToday();
  return (
    <TabHeader
      title={formatDate(dashboard?.today ?? today, 'month')}
      subtitle={isAdmin ? schoolName : t('dashboard.ownEntries')}>
      {isLoading && <MonthSummarySkeleton />}
      {dashboard && (
        <>
          <MonthSummaryCard totals={dashboard} />
          <HeaderLink onPress={onOpenPending}>
            <Icon name="clock-outline" color={colors.onHeader} />
            <AppText
              variant="bodyStrong"
              color="onHeader"
              style={styles.pendingCount}>
              {t(isAdmin ? 'dashboard.reviewQueue' : 'dashboard.ownPending', {
                count: dashboard.pending_count,
              })}
            </AppText>
          </HeaderLink>
        </>
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({pendingCount: {flex: 1}});

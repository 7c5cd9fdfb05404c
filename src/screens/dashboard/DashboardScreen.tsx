import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ClosingReminderNotice,
  type ClosingReminderNoticeProps,
} from '../../components/closing/ClosingReminderNotice';
import {DashboardHeader} from '../../components/dashboard/DashboardHeader';
import {
  DashboardLists,
  type DashboardListsProps,
} from '../../components/dashboard/DashboardLists';
import {DashboardTileRow} from '../../components/dashboard/DashboardTile';
import {Notice} from '../../components/feedback/Notice';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import type {DashboardView} from '../../domain/transactions/transactionLists';
import type {QueryState} from '../../hooks/useQueryState';

interface DashboardScreenProps extends Omit<DashboardListsProps, 'dashboard'> {
  query: QueryState<DashboardView>;
  schoolName: string | undefined;
  closingReminder: ClosingReminderNoticeProps | null;
  /** The `DashboardTile`s of the features that the school has set up. */
  tiles?: ReactNode;
  dueNotice: ReactNode;
  outboxNotices: ReactNode;
  checklist: ReactNode;
  addButton: ReactNode;
  onOpenPending: () => void;
  onOpenRejected: () => void;
}

export function DashboardScreen({
  query,
  schoolName,
  closingReminder,
  tiles,
  dueNotice,
  outboxNotices,
  checklist,
  addButton,
  onOpenPending,
  onOpenRejected,
  ...listProps
}: DashboardScreenProps) {
  const {t} = useTranslation();
  const {data: dashboard, isLoading, refetch} = query;
  return (
    <Screen>
      <ScrollContent
        onRefresh={refetch}
        header={
          <DashboardHeader
            dashboard={dashboard}
            isLoading={isLoading}
            isAdmin={listProps.rowContext.viewerRole === 'admin'}
            schoolName={schoolName}
            onOpenPending={onOpenPending}
          />
        }>
        <DashboardTileRow>{tiles}</DashboardTileRow>
        {dueNotice}
        {closingReminder && <ClosingReminderNotice {...closingReminder} />}
        {outboxNotices}
        {dashboard && dashboard.rejected_count > 0 && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title={t('dashboard.rejected', {count: dashboard.rejected_count})}
            onPress={onOpenRejected}
          />
        )}
        {checklist}
        {dashboard ? (
          <DashboardLists dashboard={dashboard} {...listProps} />
        ) : (
          <QueryPlaceholder
            query={query}
            offlineMessage={t('dashboard.offline')}
          />
        )}
        <View style={styles.addButtonClearance} />
      </ScrollContent>
      {addButton}
    </Screen>
  );
}

const styles = StyleSheet.create({addButtonClearance: {height: 48}});

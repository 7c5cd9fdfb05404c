import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DashboardHeader} from '../../components/dashboard/DashboardHeader';
import {
  DashboardLists,
  type DashboardListsProps,
} from '../../components/dashboard/DashboardLists';
import {LoadFailure} from '../../components/feedback/LoadFailure';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import type {DashboardView} from '../../domain/transactions/transactionLists';
import type {QueryState} from '../../hooks/useQueryState';

interface DashboardScreenProps extends Omit<DashboardListsProps, 'dashboard'> {
  query: QueryState<DashboardView>;
  schoolName: string | undefined;
  addButton: ReactNode;
  onOpenPending: () => void;
}

export function DashboardScreen({
  query,
  schoolName,
  addButton,
  onOpenPending,
  ...listProps
}: DashboardScreenProps) {
  const {t} = useTranslation();
  const {failure, refetch} = query;
  // A save changes the Dashboard while it is covered, so the screen in front renders first.
  const dashboard = useDeferredValue(query.data);
  const isLoading = !dashboard && !failure;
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
        {isLoading && <ListSkeleton />}
        {dashboard && <DashboardLists dashboard={dashboard} {...listProps} />}
        {!dashboard && failure && (
          <LoadFailure
            failure={failure}
            offlineMessage={t('dashboard.offline')}
            onRetry={refetch}
          />
        )}
        <View style={styles.addButtonClearance} />
      </ScrollContent>
      {addButton}
    </Screen>
  );
}

const styles = StyleSheet.create({addButtonClearance: {height: 48}});

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/common/Button';
import {Footnote} from '../../components/common/Footnote';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import {RecurringCard} from '../../components/recurring/RecurringCard';
import type {RowContext} from '../../domain/transactions/rowContext';
import type {QueryState} from '../../hooks/useQueryState';
import {spacing} from '../../styles/metrics';
import type {RecurringTransaction} from '../../types/api.generated';

interface RecurringListScreenProps {
  query: QueryState<RecurringTransaction[]>;
  rowContext: RowContext;
  dueNotice: ReactNode;
  onAdd: () => void;
  onEdit: (id: string) => void;
  onBack: () => void;
}

export function RecurringListScreen({
  query,
  rowContext,
  dueNotice,
  onAdd,
  onEdit,
  onBack,
}: RecurringListScreenProps) {
  const {t} = useTranslation();
  return (
    <QueryScreen
      title={t('recurring.title')}
      query={query}
      offlineMessage={t('recurring.offline')}
      footer={<Button label={t('recurring.add')} icon="plus" onPress={onAdd} />}
      onBack={onBack}>
      {records =>
        records.length === 0 ? (
          <EmptyState
            icon="calendar-sync-outline"
            title={t('recurring.emptyTitle')}
            message={t('recurring.emptyMessage')}
          />
        ) : (
          <>
            {dueNotice}
            <View style={styles.cards}>
              {records.map(record => (
                <RecurringCard
                  key={record.id}
                  record={record}
                  category={rowContext.categoriesById.get(record.category_id)}
                  onPress={() => onEdit(record.id)}
                />
              ))}
              <Footnote text={t('recurring.footnote')} />
            </View>
          </>
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({cards: {gap: spacing.cardGap}});

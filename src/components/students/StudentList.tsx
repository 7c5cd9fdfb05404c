import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  buildListItems,
  filterStudents,
  summarizeStudents,
  type StudentFilter,
  type StudentListItem,
} from '../../domain/students/studentLists';
import type {Roster} from '../../domain/students/studentView';
import {spacing} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {EmptyState} from '../feedback/EmptyState';
import {PullToRefresh} from '../feedback/PullToRefresh';
import {SearchField} from '../forms/SearchField';
import {NO_SCROLL_ANCHORING} from '../layout/PagedList';
import {StackHeaderExtension} from '../layout/StackHeader';
import {CollectionCard} from './CollectionCard';
import {StudentFilterChips} from './StudentFilterChips';
import {StudentRow, type StudentRowActions} from './StudentRow';

interface StudentListProps extends StudentRowActions {
  roster: Roster;
  hasFilters: boolean;
  onRefresh: () => Promise<void>;
}

export function StudentList({
  roster: {students, settings},
  hasFilters,
  onRefresh,
  ...rowActions
}: StudentListProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState<StudentFilter>({kind: 'all'});
  const [query, setQuery] = useState('');
  const items = useMemo(
    () => buildListItems(filterStudents(students, filter), query),
    [students, filter, query],
  );
  const summary = summarizeStudents(students, filter);

  function renderItem(item: StudentListItem) {
    return item.kind === 'heading' ? (
      <AppText variant="section" role="heading" style={styles.heading}>
        {t(`students.sections.${item.key}`)}
      </AppText>
    ) : (
      <StudentRow
        {...rowActions}
        student={item.student}
        currencyUnit={settings}
        isFirst={item.isFirst}
        isLast={item.isLast}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={({item}) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      contentContainerStyle={{paddingBottom: insets.bottom + spacing.screen}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <>
          <StackHeaderExtension>
            {/* The keyboard would cover the matches below the card. */}
            {query === '' && summary.studentCount > 0 && (
              <CollectionCard summary={summary} currencyUnit={settings} />
            )}
            <SearchField
              label={t('students.search')}
              query={query}
              onSearch={setQuery}
            />
          </StackHeaderExtension>
          {hasFilters && (
            <StudentFilterChips
              students={students}
              filter={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            icon="magnify"
            title={t('students.noMatchTitle')}
            message={t('students.noMatchMessage')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.screen},
  heading: {paddingTop: 20, paddingBottom: spacing.cardGap},
  empty: {paddingTop: 40},
});

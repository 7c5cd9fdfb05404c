import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/common/AppText';
import {ImportFailureNotice} from '../../components/imports/ImportFailureNotice';
import {SkippedRowCard} from '../../components/imports/SkippedRowCard';
import {describeSkippedGroup} from '../../components/imports/skipTexts';
import {PagedList} from '../../components/layout/PagedList';
import type {PagedQueryState} from '../../components/layout/PagingFooter';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {StackHeader} from '../../components/layout/StackHeader';
import type {SkippedGroupView} from '../../domain/imports/skippedRows';
import type {ImportDraft} from '../../hooks/imports/useImportDraft';
import {useFormatters} from '../../i18n/formatters';
import type {SkippedRow} from '../../types/api.generated';

export interface SkippedRowsScreenProps {
  draft: ImportDraft;
  group: SkippedGroupView;
  query: PagedQueryState<SkippedRow>;
  onBack: () => void;
}

export function SkippedRowsScreen({
  draft,
  group,
  query,
  onBack,
}: SkippedRowsScreenProps) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const insets = useSafeAreaInsets();

  function includeRow(row: SkippedRow) {
    draft.submitAnswers({
      included_row_numbers: [...draft.includedRowNumbers, row.row_number],
    });
  }

  return (
    <Screen>
      <StackHeader title={t('importReview.leftOut')} onBack={onBack} />
      <PagedList
        testID="skipped-list"
        query={query}
        items={query.data}
        keyExtractor={row => String(row.row_number)}
        renderItem={({item}) => (
          <SkippedRowCard
            row={item}
            isDisabled={draft.isSubmitting}
            onInclude={() => includeRow(item)}
          />
        )}
        ListHeaderComponent={
          <AppText variant="section" role="heading" style={styles.title}>
            {describeSkippedGroup(group, draft.preview.kind, locale).title}
          </AppText>
        }
        ListFooterComponentStyle={{paddingBottom: insets.bottom}}
        emptyState={
          <AppText color="onSurfaceVariant" isCentered>
            {t('importReview.rowsEmpty')}
          </AppText>
        }
        offlineMessage={t('importReview.rowsOffline')}
      />
      {draft.failure && (
        <ScreenFooter>
          <ImportFailureNotice failure={draft.failure} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({title: {paddingTop: 20, paddingBottom: 8}});

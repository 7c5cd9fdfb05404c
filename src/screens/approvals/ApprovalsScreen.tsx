import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ApprovalList,
  type ApprovalListProps,
} from '../../components/approvals/ApprovalList';
import {
  CreatorChips,
  type CreatorChipsProps,
} from '../../components/approvals/bulk/CreatorChips';
import {SelectionFooter} from '../../components/approvals/bulk/SelectionFooter';
import {
  ClosingReminderNotice,
  type ClosingReminderNoticeProps,
} from '../../components/closing/ClosingReminderNotice';
import {Button} from '../../components/common/Button';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {MAX_SELECTION_SIZE} from '../../domain/approvals/selection';
import {spacing} from '../../styles/metrics';
import type {ReviewDecision} from '../../types/api.generated';

interface ApprovalsScreenProps extends ApprovalListProps, CreatorChipsProps {
  /** The length of the whole queue. Undefined while it is unknown. */
  totalCount: number | undefined;
  isSelectingAll: boolean;
  closingReminder: ClosingReminderNoticeProps | null;
  /** Enters selection mode with nothing selected. */
  onStartSelection: () => void;
  onEndSelection: () => void;
  onSelectAll: () => void;
  onReviewSelection: (decision: ReviewDecision) => void;
}

export function ApprovalsScreen({
  totalCount,
  creators,
  creatorId,
  isSelectingAll,
  closingReminder,
  onSelectCreator,
  onStartSelection,
  onEndSelection,
  onSelectAll,
  onReviewSelection,
  ...listProps
}: ApprovalsScreenProps) {
  const {t} = useTranslation();
  const {query, selection} = listProps;
  const loadedTransactions = query.data ?? [];
  const isUnavailable = !query.data && query.failure !== null;
  const shownCount = creatorId
    ? creators.find(creator => creator.id === creatorId)?.pending_count
    : totalCount;

  return (
    <Screen>
      <TabHeader
        title={t('tabs.Approvals')}
        subtitle={
          totalCount === undefined
            ? t('approvals.order')
            : t('approvals.waiting', {count: totalCount})
        }
        action={
          (selection !== null || loadedTransactions.length > 0) && (
            <Button
              label={selection ? t('common.cancel') : t('bulkReview.select')}
              variant="header"
              isSmall
              onPress={selection ? onEndSelection : onStartSelection}
            />
          )
        }
      />
      {selection && !isUnavailable && (
        <CreatorChips
          creators={creators}
          creatorId={creatorId}
          onSelectCreator={onSelectCreator}
        />
      )}
      {!selection && closingReminder?.reason === 'reopened' && (
        <View style={styles.reminder}>
          <ClosingReminderNotice {...closingReminder} />
        </View>
      )}
      <ApprovalList key={creatorId} {...listProps} />
      {selection && !isUnavailable && (
        <SelectionFooter
          selection={selection}
          shownCount={shownCount ?? 0}
          canSelectMore={
            selection.size < MAX_SELECTION_SIZE &&
            (query.isLoading ||
              query.hasNextPage ||
              loadedTransactions.some(({id}) => !selection.has(id)))
          }
          isSelectingAll={isSelectingAll}
          onSelectAll={onSelectAll}
          onClear={onStartSelection}
          onReviewSelection={onReviewSelection}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reminder: {paddingHorizontal: spacing.screen, paddingTop: 16},
});
